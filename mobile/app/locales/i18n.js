import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import builder from './en.builder.json';
import explore from './en.explore.json';
import ride from './en.ride.json';
import suggest from './en.suggest.json';
import en from './en.json';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en, ...builder, ...explore, ...ride, ...suggest } } },
  lng: getLocales()[0].languageCode ?? 'en',
  fallbackLng: 'en',
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export default i18n;
