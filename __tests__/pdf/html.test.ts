import { html } from '@/pdf/layout/html';

test('escapes text', () => {
  expect(String(html`<p>${'<1 MΩ & </p>'}</p>`)).toBe('<p>&lt;1 MΩ &amp; &lt;/p&gt;</p>');
});

test('escapes quotes in attributes', () => {
  expect(String(html`<p title="${`"'`}"></p>`)).toBe('<p title="&quot;&#39;"></p>');
});

test('embeds nested templates without escaping them again', () => {
  expect(String(html`<p>${[html`<b>${'<'}</b>`, '>']}</p>`)).toBe('<p><b>&lt;</b>&gt;</p>');
});

test('renders 0 but neither false nor null', () => {
  expect(String(html`${0}${false}${null}`)).toBe('0');
});
