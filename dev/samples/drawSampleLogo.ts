import { createCanvasContext } from './createCanvasContext';

/** The mark of the sample company: a sun behind a roof, on a transparent background. */
export function drawSampleLogo(): HTMLCanvasElement {
  const context = createCanvasContext(512, 512);
  context.fillStyle = '#14365C';
  context.roundRect(0, 0, 512, 512, 96);
  context.fill();

  context.fillStyle = '#FFB81C';
  context.beginPath();
  context.arc(330, 190, 96, 0, 2 * Math.PI);
  context.fill();

  context.lineCap = 'round';
  context.lineJoin = 'round';
  const roof = new Path2D('M88 392L232 216L376 392');
  for (const [color, width] of [['#14365C', 100] as const, ['#FFFFFF', 48] as const]) {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(roof);
  }
  return context.canvas;
}
