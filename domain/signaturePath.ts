export interface Point {
  x: number;
  y: number;
}

export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 280;
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`;
export const SIGNATURE_STROKE_WIDTH = 4;
/** In view box units. A tap or a slip of the finger is shorter and is not a signature. */
export const MIN_SIGNATURE_LENGTH = 30;

// The functions below run on the UI thread, once per touch event.

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Converts a touch position on a pad that is `padWidth` wide to view box units. */
export function toViewBoxPoint({ x, y }: Point, padWidth: number): Point {
  'worklet';
  const scale = SIGNATURE_WIDTH / padWidth;
  return {
    x: Math.min(Math.max(x * scale, 0), SIGNATURE_WIDTH),
    y: Math.min(Math.max(y * scale, 0), SIGNATURE_HEIGHT),
  };
}

/** The zero-length line makes a tap visible as a dot. */
export function createStrokeStart(point: Point): string {
  'worklet';
  return `M${formatPoint(point)}L${formatPoint(point)}`;
}

/** A curve to the midpoint, with the previous touch as its control point, has no corners. */
export function createStrokeSegment(previous: Point, point: Point): string {
  'worklet';
  const midpoint = { x: (previous.x + point.x) / 2, y: (previous.y + point.y) / 2 };
  return `Q${formatPoint(previous)} ${formatPoint(midpoint)}`;
}

export function createStrokeEnd(point: Point): string {
  'worklet';
  return `L${formatPoint(point)}`;
}
