import { html, type Html } from '@/pdf/layout/html';

/** Shapes differ as well as colours. Each is a path relative to its centre. */
const MARKERS = {
  within: { tone: 'ok', path: 'm-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0' },
  outside: { tone: 'error', path: 'm0-5.5l5.5 5.5l-5.5 5.5l-5.5-5.5z' },
  above: { tone: 'error', path: 'm0-5l5.5 9h-11z' },
  below: { tone: 'error', path: 'm0 5l5.5-9h-11z' },
} as const;

export type MarkerName = keyof typeof MARKERS;

export function renderMarker(name: MarkerName, x: number, y: number): Html {
  const { tone, path } = MARKERS[name];
  return html`<path class="marker ${name} ${tone}" d="M${x} ${y}${path}" />`;
}

export function renderLabel(text: string, x: number, y: number, anchor = 'middle'): Html {
  return html`<text class="small" x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}
