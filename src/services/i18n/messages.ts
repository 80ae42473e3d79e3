import { calculate } from './messages/calculate';
import { common } from './messages/common';
import { history } from './messages/history';
import { lines } from './messages/lines';
import { problems } from './messages/problems';
import { security } from './messages/security';
import { shell } from './messages/shell';
import { workings } from './messages/workings';

/** Every message, a file a feature. The Malay and the Chinese are model-labelled. */
export const CATALOGUES = [common, shell, lines, workings, problems, calculate, history, security] as const;

type KeysOf<Catalogue> = Catalogue extends unknown ? keyof Catalogue : never;
type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type MessageKey = WithoutPlural<KeysOf<(typeof CATALOGUES)[number]>>;
