import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Text is never read as markup, so escaping would show `&lt;` where someone wrote `<`.
  interpolation: { escapeValue: false },
});

/** For plain functions; components use `useTranslation`. */
export const { t } = i18next;
