import type { Tone } from '@/constants/theme';

import { html, type Html } from './html';
import { renderIcon } from './icons';
import { TEXT_STYLES, type TextStyleName } from './textStyles';
import { wrapText } from './wrapText';

/** Indentation in em of text that follows an icon. */
export const ICON_INDENT_EM = 1.35;

/** The unit that never splits across pages: a line of text or a graphic. */
export interface Line {
  markup: Html;
  heightPx: number;
}

/** Lays itself out for the width of its cell. */
export type Content = (widthPx: number) => Line[];

/** Lines are broken here and never by the browser, so that heights do not depend on its fonts. */
export function createText(text: string, styleName: TextStyleName = 'body'): Content {
  return (widthPx) => layOutText(text, styleName, widthPx, (line) => renderLine(styleName, line));
}

/** Text in the colour of `tone`, after that tone's icon. */
export function createStatus(text: string, tone: Tone, styleName: TextStyleName): Content {
  const indentPx = ICON_INDENT_EM * TEXT_STYLES[styleName].fontSizePx;
  return (widthPx) =>
    layOutText(text, styleName, widthPx - indentPx, (line, index) =>
      renderLine(`${styleName} ${tone} status`, html`${index === 0 && renderIcon(tone)}${line}`),
    );
}

export function createGraphic(markup: Html, heightPx: number, className = ''): Content {
  return () => [
    {
      heightPx,
      markup: html`<div class="graphic ${className}" style="height:${heightPx}px">${markup}</div>`,
    },
  ];
}

function layOutText(
  text: string,
  styleName: TextStyleName,
  widthPx: number,
  render: (line: string, index: number) => Html,
): Line[] {
  if (text.trim() === '') return [];
  const style = TEXT_STYLES[styleName];
  return wrapText(text, style, widthPx).map((line, index) => ({
    markup: render(line, index),
    heightPx: style.lineHeightPx,
  }));
}

/** The trailing line break keeps the words of adjacent lines apart when text is extracted. */
export function renderLine(className: string, line: string | Html): Html {
  return html`<p class="${className}">${line}</p>${'\n'}`;
}
