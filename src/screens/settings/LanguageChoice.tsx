import { LANGUAGES } from '../../api/vocabulary';
import { Choice } from '../../components/Choice';
import { toastError } from '../../components/toast';
import { currentLanguage } from '../../services/i18n/translator';
import { useT } from '../../services/i18n/useT';
import { chooseLanguage } from '../../services/session/operations';
import { useAppDispatch } from '../hooks';

/** Each in its own language, for someone who cannot read the current one. */
const NAMES = { en: 'English', ms: 'Bahasa Malaysia', zh: '中文' };

export function LanguageChoice() {
  const t = useT();
  const dispatch = useAppDispatch();
  return (
    <Choice
      label={t('settings.language')}
      options={LANGUAGES}
      nameOf={(language) => NAMES[language]}
      value={currentLanguage()}
      onChange={(language) => void dispatch(chooseLanguage(language)).catch(toastError)}
    />
  );
}
