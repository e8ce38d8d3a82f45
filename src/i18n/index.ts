// Hermes lacks Intl.PluralRules, without which i18next never selects the Hebrew dual (_two).
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './account';
import { common } from './common';
import { crowd } from './crowd';
import { directions } from './directions';
import { editor } from './editor';
import { favorites } from './favorites';
import { home } from './home';
import { invitation } from './invitation';
import { map } from './map';
import { place } from './place';
import { stories } from './stories';

const translation = {
  account,
  common,
  crowd,
  directions,
  editor,
  favorites,
  home,
  invitation,
  map,
  place,
  stories,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'he',
  resources: { he: { translation } },
  initAsync: false,
  // The output is never HTML, and escaping would corrupt names such as ג'ילבון.
  interpolation: { escapeValue: false },
});

/** For code outside React components. */
export const { t } = i18next;
