/** The body of every error that the server answers with. The app translates `code`. */
export interface ErrorBody {
  code: string;
  message?: string;
  [detail: string]: unknown;
}

/** A failed call. With no answer at all (offline, or timed out) `status` is 0 and `code` is `unreachable`. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message ?? body.code);
    this.name = 'ApiError';
    this.code = body.code;
  }

  static unreachable(): ApiError {
    return new ApiError(0, { code: 'unreachable' });
  }
}
