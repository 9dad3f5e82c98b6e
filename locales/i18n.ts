import { createInstance } from 'i18next';

import { nl } from './nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof nl };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'nl',
  resources: { nl: { translation: nl } },
  initAsync: false,
  // React renders text as text, and the document templates escape every value themselves.
  interpolation: { escapeValue: false },
});

export const t = i18n.t.bind(i18n) as typeof i18n.t;
