import type { Tone } from '@/constants/theme';

import { html, type Html } from './html';

const CIRCLE = 'M12 2a10 10 0 1 0 0 20a10 10 0 1 0 0-20';

/** Each tone has its own outline, so that a status survives black-and-white printing. */
const ICON_PATHS: Record<Tone, string> = {
  ok: 'M4 12.5l5.5 5.5L20 6.5',
  warning: 'M12 3L22 21H2zM12 10v4M12 17.5v.01',
  error: 'M5.5 5.5l13 13M18.5 5.5l-13 13',
  info: `${CIRCLE}M12 11.5v5M12 7.5v.01`,
  neutral: 'M6 12h12',
};

export function renderIcon(tone: Tone): Html {
  return html`<svg class="icon" viewBox="0 0 24 24"><path d="${ICON_PATHS[tone]}" /></svg>`;
}
