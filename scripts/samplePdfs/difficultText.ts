/** Text that is wide, hard to break, or looks like markup. */
export const DIFFICULT_FRAGMENTS = [
  'W',
  'WM@%Æ',
  'Überspannungsschutzeinrichtung',
  'Cable rests on a sharp tile edge. ',
  '<1 MΩ </td><img src=x> &amp; "quoted" ',
  '太陽光発電設備の点検',
  '☀️🔌👷🏽‍♀️🇩🇪',
  'e\u0301 Z\u0335\u0327a\u0308 ',
  'Жёлтый щит, łącze, Ελλάδα ',
  'Line\n',
];

/** Repeats `fragment` up to `length` UTF-16 code units, without cutting a surrogate pair. */
export function repeatToLength(fragment: string, length: number): string {
  return fragment
    .repeat(Math.ceil(length / fragment.length))
    .slice(0, length)
    .replace(/[\uD800-\uDBFF]$/, 'W');
}
