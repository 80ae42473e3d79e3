/**
 * Messages by key, each in English, Malay and Chinese, so that none can lack a language.
 * A counted message has a `_one` and an `_other` key. `{{name, format}}` takes a format from translator.ts.
 */
export type Catalogue = Record<string, readonly [en: string, ms: string, zh: string]>;
