import {
  createStrokeEnd,
  createStrokeSegment,
  createStrokeStart,
  toViewBoxPoint,
} from '@/domain/signaturePath';

it('scales a touch to the view box', () => {
  expect(toViewBoxPoint({ x: 150, y: 70 }, 300)).toEqual({ x: 300, y: 140 });
});

it.each([
  [
    { x: -5, y: -5 },
    { x: 0, y: 0 },
  ],
  [
    { x: 400, y: 200 },
    { x: 600, y: 280 },
  ],
])('keeps the touch %j inside the view box', (touch, expectedPoint) => {
  expect(toViewBoxPoint(touch, 300)).toEqual(expectedPoint);
});

it('starts a stroke with a dot', () => {
  expect(createStrokeStart({ x: 10, y: 20 })).toBe('M10 20L10 20');
});

it('curves around the previous touch to the midpoint', () => {
  expect(createStrokeSegment({ x: 10, y: 20 }, { x: 30, y: 60 })).toBe('Q10 20 20 40');
});

it('ends a stroke at the last touch, rounded to one decimal', () => {
  expect(createStrokeEnd({ x: 30.04, y: 60.26 })).toBe('L30 60.3');
});
