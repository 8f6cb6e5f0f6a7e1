import {
  createStrokeEnd,
  createStrokeSegment,
  createStrokeStart,
  type Point,
} from '@/domain/signaturePath';

import { createRandom } from './createRandom';

const BASELINE_Y = 185;
const SLANT = 0.32;

/** Pen positions of cursive letters as `x,y`, with y upwards from the baseline. */
const LETTER_POINTS: Record<string, string> = {
  B: '8,-8 14,60 16,122 52,128 58,92 18,62 66,58 66,6 20,-8 30,14 70,6',
  D: '22,112 18,50 12,-6 -8,2 30,-8 74,24 72,104 20,132 -14,104',
  K: '18,126 14,60 6,-16 14,48 50,92 72,132 44,84 14,56 40,34 56,-8 72,6',
  R: '6,-12 12,60 14,118 50,134 62,92 10,58 38,38 52,-8 68,6',
  e: '4,8 26,26 22,50 6,34 10,-4 32,6',
  g: '26,42 4,38 2,-2 24,12 30,46 32,-30 26,-78 2,-70 14,-24 42,8',
  h: '4,10 26,70 22,128 8,80 6,-14 12,30 32,50 32,-6 48,6',
  o: '22,44 2,36 4,-6 30,4 26,48 14,34 40,30',
  r: '4,12 12,56 12,36 30,44 24,-4 40,6',
  t: '6,20 18,112 12,30 12,-8 24,30 -16,74 52,72 22,30 30,4',
};
const FLOURISH_POINTS = '16,22 34,4 80,14 120,30';

/** Writes `words` in cursive, one stroke per word. Only the letters of `LETTER_POINTS` exist. */
export function buildSignaturePath(words: string[], seed: number): string {
  const getRandom = createRandom(seed);
  let offsetX = 40;

  function traceLetter(points: string | undefined): Point[] {
    if (!points) throw new Error(`words "${words.join(' ')}" contain an unsupported letter`);
    const coordinates = points.split(' ').map((pair) => pair.split(',').map(Number));
    const tracedPoints = coordinates.map(([x = 0, y = 0]) => ({
      x: offsetX + x + y * SLANT + getRandom() * 4,
      y: BASELINE_Y - y - offsetX * 0.04 + getRandom() * 5,
    }));
    offsetX += Math.max(...coordinates.map(([x = 0]) => x)) - 2;
    return tracedPoints;
  }

  return words
    .map((word, wordIndex) => {
      const points = [...word].flatMap((letter) => traceLetter(LETTER_POINTS[letter]));
      if (wordIndex === words.length - 1) points.push(...traceLetter(FLOURISH_POINTS));
      offsetX += 34;
      return buildSmoothStroke(points);
    })
    .join('');
}

function buildSmoothStroke(points: Point[]): string {
  return points
    .map((point, index) => {
      const previous = points[index - 1];
      const segment = previous ? createStrokeSegment(previous, point) : createStrokeStart(point);
      return index === points.length - 1 ? segment + createStrokeEnd(point) : segment;
    })
    .join('');
}
