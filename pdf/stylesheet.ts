import { cardColors, cardTones, frameColors } from '@/constants/theme';

import { ICON_INDENT_EM } from './layout/content';
import {
  CONTENT_HEIGHT_PX,
  CONTENT_TOP_PX,
  CONTENT_WIDTH_PX,
  PAGE_HEIGHT_PX,
  PAGE_WIDTH_PX,
  SIDE_MARGIN_PX,
} from './layout/pageGeometry';
import { TEXT_STYLES, type TextStyle } from './layout/textStyles';

// The `html` tag escapes this text like any other, so it has no quotes and no child combinators.

const TEXT_RULES = Object.entries<TextStyle>(TEXT_STYLES).map(
  ([name, { fontSizePx, lineHeightPx, weight, css = '' }]) =>
    `.${name}{font-size:${fontSizePx}px;line-height:${lineHeightPx}px;height:${lineHeightPx}px;` +
    `font-weight:${weight === 'bold' ? 700 : 400};${css}}`,
);

const TONE_RULES = Object.entries(cardTones).map(
  ([tone, { text, fill }]) => `.${tone}{color:${text}}.panel.${tone}{background:${fill}}`,
);

const PAGE_RULES = `
@page{size:A4;margin:0}
*{box-sizing:border-box;margin:0}
html{-webkit-text-size-adjust:100%;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{width:${PAGE_WIDTH_PX}px;color:${cardColors.text};text-rendering:geometricPrecision;
font-family:Arial,Helvetica,Roboto,sans-serif;font-variant-ligatures:no-common-ligatures}
p{white-space:pre}
svg{display:block}
.page{position:relative;height:${PAGE_HEIGHT_PX}px;background:${cardColors.background}}
.page+.page{break-before:page}
header,main,footer{position:absolute;left:${SIDE_MARGIN_PX}px;width:${CONTENT_WIDTH_PX}px}
header{top:36px;height:62px;padding-bottom:10px;display:flex;align-items:center;
border-bottom:3px solid ${frameColors.accent}}
.title,.heading{color:${frameColors.background}}
.issuer{margin-left:auto}
.logo{max-width:110px;max-height:46px;margin-left:12px;object-fit:contain}
main{top:${CONTENT_TOP_PX}px;height:${CONTENT_HEIGHT_PX}px}
footer{top:${CONTENT_TOP_PX + CONTENT_HEIGHT_PX + 12}px;padding-top:6px;display:flex;
justify-content:space-between;border-top:1px solid ${cardColors.fieldBorder}}
.watermark{position:absolute;top:0;width:100%;height:100%;pointer-events:none;
font-size:140px;font-weight:700;text-anchor:middle;fill:${cardColors.fieldBorder};fill-opacity:0.24}
@media screen{html{background:${frameColors.surface}}.page{margin-bottom:20px}}`;

const BLOCK_RULES = `
.block{position:absolute;width:100%}
.row{display:flex;justify-content:space-between;height:100%}
.cell{flex:none}
.right{text-align:right}
.lowered{margin-top:4px}
.panel,.tile{border-radius:6px}
.tile{background:${cardColors.control}}
.underlined{border-bottom:1.5px solid ${frameColors.background}}
.ruled{border-bottom:1px solid ${cardColors.divider}}
.highlighted{background:${cardTones.error.fill};border-color:${cardColors.background}}
.table-header{background:${frameColors.surface}}
.table-header p{color:${frameColors.text}}
.table-group{background:${cardColors.control}}
.status{position:relative;padding-left:${ICON_INDENT_EM}em}
.icon,.signature path{fill:none;stroke:currentColor;stroke-linecap:round;stroke-linejoin:round}
.icon{position:absolute;left:0;top:0;width:1.05em;height:100%;stroke-width:3}
.display .icon{stroke-width:2.2}
.graphic svg{width:100%;height:100%}
.signature{padding-bottom:5px}
.signature svg{border-bottom:1px solid ${cardColors.text}}
.photo{padding-bottom:6px}
.frame{height:100%;display:flex;align-items:center;justify-content:center;
background:${cardColors.control}}
.frame img{width:100%;height:100%;object-fit:contain}`;

const CHART_RULES = `
.band{fill:${cardTones.ok.fill}}
.limit{stroke:${cardTones.ok.text};stroke-dasharray:4 3}
.grid{stroke:${cardColors.divider}}
.zero,.stem{stroke:${cardColors.fieldBorder};stroke-width:0.8}
.marker,text.small{fill:currentColor}`;

export const STYLESHEET = [...TEXT_RULES, ...TONE_RULES, PAGE_RULES, BLOCK_RULES, CHART_RULES].join(
  '',
);
