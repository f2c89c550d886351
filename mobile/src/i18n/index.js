import { LANGUAGES } from '@pinnie/rules/accounts';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
  initAsync: false,
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`No string for ${key}`),
});

const systemLanguage = Intl.DateTimeFormat().resolvedOptions().locale.slice(0, 2);

const languageOf = ({ session, device }) =>
  session.user?.language ?? device.language ?? (LANGUAGES.includes(systemLanguage) ? systemLanguage : 'en');

/** Keeps the app in the account's language, else the device's. Resolves once the first one is in place. */
export function followLanguage(store) {
  let wanted;
  async function follow() {
    if (wanted === languageOf(store.getState())) return;
    wanted = languageOf(store.getState());
    if (wanted === 'es') i18next.addResourceBundle('es', 'translation', (await import('./es')).default);
    await i18next.changeLanguage(wanted);
  }
  store.subscribe(follow);
  return follow();
}
