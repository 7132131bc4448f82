// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { formatNumber, setFormatLocale } from '../utils/format';
import { selectLanguage } from './language';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

/** `trash` is this system's name for its recently-deleted area. */
const defaultVariables = { trash: '' };

void i18next.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text, so escaping would show entities in file names.
  interpolation: { escapeValue: false, defaultVariables },
});

// `{{count, number}}` follows the device's region, which the app's language does not carry.
i18next.services.formatter?.add('number', (value: number) => formatNumber(value));

export async function applyLocales(locales: readonly string[]): Promise<void> {
  setFormatLocale(locales[0]);
  await i18next.changeLanguage(selectLanguage(locales));
  defaultVariables.trash = i18next.t(Platform.OS === 'android' ? 'trash_android' : 'trash');
}
