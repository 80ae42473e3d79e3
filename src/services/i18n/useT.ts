import { useTranslation } from 'react-i18next';
import { i18n, type Translate } from './translator';

const OPTIONS = { i18n, useSuspense: false };

/** Translates into the app's language, and renders again when that changes. */
export const useT = (): Translate => useTranslation(undefined, OPTIONS).t;
