import { calculate } from './messages/calculate';
import { common } from './messages/common';
import { lines } from './messages/lines';
import { problems } from './messages/problems';
import { shell } from './messages/shell';
import { workings } from './messages/workings';

/** Every message, a file a feature. The Malay and the Chinese are model-labelled. */
export const CATALOGUES = [common, shell, lines, workings, problems, calculate] as const;

type KeysOf<Catalogue> = Catalogue extends unknown ? keyof Catalogue : never;
type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type MessageKey = WithoutPlural<KeysOf<(typeof CATALOGUES)[number]>>;
