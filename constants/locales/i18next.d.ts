import type appStrings from './en.json';
import type pdfStrings from './pdf-en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: { app: typeof appStrings; pdf: typeof pdfStrings };
  }
}
