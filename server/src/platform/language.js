import { LANGUAGES } from '@pinnie/rules/accounts';
import { createInstance } from 'i18next';
import moment from 'moment-timezone';
import { importFromFeatures } from './features.js';

export async function loadStrings(language) {
  const features = await importFromFeatures(`strings.${language}.js`);
  return {
    ...Object.fromEntries(features.map(([noun, module]) => [noun, module.default])),
    errors: (await import(`./strings.${language}.js`)).default,
    rules: (await import(`@pinnie/rules/strings/${language}`)).default,
  };
}

const i18n = createInstance();
await i18n.init({ fallbackLng: 'en', resources: {}, interpolation: { escapeValue: false } });
for (const language of LANGUAGES) i18n.addResourceBundle(language, 'translation', await loadStrings(language));

const translators = Object.fromEntries(LANGUAGES.map(language => [language, i18n.getFixedT(language)]));

export const translatorFor = language => translators[LANGUAGES.includes(language) ? language : 'en'];

const DAY_FORMATS = { en: 'ddd, MMM D', es: 'ddd D MMM' };

/** What it takes to write to someone: `t`, and `date`, `time` and `when` for an instant in the school's zone. */
export function wordsFor(language, timezone) {
  const format = pattern => instant => moment.tz(instant, timezone).locale(language).format(pattern);
  const day = DAY_FORMATS[language];
  return { t: translatorFor(language), date: format(day), time: format('LT'), when: format(`${day}, LT`) };
}
