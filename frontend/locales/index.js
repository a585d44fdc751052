import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  fallbackNS: 'common',
  // React escapes rendered text, and printed HTML goes through the `html` template tag.
  interpolation: { escapeValue: false },
});
