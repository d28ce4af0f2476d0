import { createInstance } from 'i18next';
import account from './locales/en/account.json';
import common from './locales/en/common.json';
import documents from './locales/en/documents.json';
import inventory from './locales/en/inventory.json';
import journal from './locales/en/journal.json';
import lists from './locales/en/lists.json';
import quantities from './locales/en/quantities.json';
import recipes from './locales/en/recipes.json';
import settings from './locales/en/settings.json';

const translation = {
  account,
  common,
  documents,
  inventory,
  journal,
  lists,
  quantities,
  recipes,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, and the PDF templates escape their own values.
  interpolation: { escapeValue: false },
});
