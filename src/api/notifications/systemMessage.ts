/** The app words a system message from `code` and `operands`. `title` and `body` are its English, for other clients. */
export interface SystemMessage {
  code: string;
  operands: Record<string, string>;
  title: string;
  body: string;
}
