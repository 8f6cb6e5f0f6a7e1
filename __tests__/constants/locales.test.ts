import checklistTemplate from '@/constants/checklistTemplate.json';
import appDe from '@/constants/locales/de.json';
import appEn from '@/constants/locales/en.json';
import nativeDe from '@/constants/locales/native-de.json';
import nativeEn from '@/constants/locales/native-en.json';
import pdfDe from '@/constants/locales/pdf-de.json';
import pdfEn from '@/constants/locales/pdf-en.json';

/** `[key, text]` for each text, with dotted keys. */
function listTexts(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function listKeys(resource) {
  return listTexts(resource)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(resource) {
  return listTexts(resource)
    .flatMap(([key, text]) => [...new Set(text.match(/{{.*?}}/g))].map((name) => `${key} ${name}`))
    .sort();
}

function getTemplateTexts(language) {
  return Object.fromEntries(
    checklistTemplate.map(({ templateKey, text }) => [templateKey, text[language] ?? '']),
  );
}

describe.each([
  ['app', appEn, appDe],
  ['PDF', pdfEn, pdfDe],
  ['native', nativeEn, nativeDe],
  ['checklist', getTemplateTexts('en'), getTemplateTexts('de')],
])('the %s texts', (_name, english, german) => {
  it('have the same keys in both languages', () => {
    expect(listKeys(german)).toEqual(listKeys(english));
  });

  it('have the same placeholders in both languages', () => {
    expect(listPlaceholders(german)).toEqual(listPlaceholders(english));
  });

  it('are never blank', () => {
    const texts = [...listTexts(english), ...listTexts(german)];
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('have both forms of each plural', () => {
    const listStems = (suffix) =>
      listKeys(english)
        .filter((key) => key.endsWith(suffix))
        .map((key) => key.slice(0, -suffix.length));
    expect(listStems('_one')).toEqual(listStems('_other'));
  });
});

it('gives each template item its own key', () => {
  expect(listKeys(getTemplateTexts('en'))).toHaveLength(checklistTemplate.length);
});
