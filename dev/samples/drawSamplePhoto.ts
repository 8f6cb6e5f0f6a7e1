import { createCanvasContext } from './createCanvasContext';
import { createRandom } from './createRandom';
import { drawInverterScene } from './drawInverterScene';
import { drawRoofScene } from './drawRoofScene';

/** Scenes are drawn around the origin and fill a square of this side, at any rotation used here. */
const SCENE_SIZE = 1000;
const TEXTURE_SIZE_PX = 256;

/** A picture of a roof or an inverter. Its noise makes it compress like a camera's photo. */
export function drawSamplePhoto(
  seed: number,
  widthPx: number,
  heightPx: number,
): HTMLCanvasElement {
  const context = createCanvasContext(widthPx, heightPx);
  const getRandom = createRandom(seed);
  const scale = Math.max(widthPx, heightPx) / SCENE_SIZE;

  context.save();
  context.translate(widthPx / 2, heightPx / 2);
  context.scale(scale, scale);
  context.rotate((getRandom() - 0.5) * 0.08);
  (seed % 12 >= 7 ? drawInverterScene : drawRoofScene)(context, getRandom);
  context.restore();

  // Coarse noise stands for surface texture and survives downscaling; fine noise is the sensor's.
  const texture = drawNoiseTexture(getRandom);
  overlayTexture(context, texture, 90 * scale, 0.12);
  overlayTexture(context, texture, 2.5 * scale, 0.1);
  overlayTexture(context, texture, 1, 0.14);
  return context.canvas;
}

function drawNoiseTexture(getRandom: () => number): HTMLCanvasElement {
  const context = createCanvasContext(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX);
  const image = context.createImageData(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX);
  for (let offset = 0; offset < image.data.length; offset += 4) {
    image.data.fill(getRandom() * 255, offset, offset + 3);
    image.data[offset + 3] = 255;
  }
  context.putImageData(image, 0, 0);
  return context.canvas;
}

function overlayTexture(
  context: CanvasRenderingContext2D,
  texture: HTMLCanvasElement,
  grainSizePx: number,
  opacity: number,
): void {
  const tileSizePx = TEXTURE_SIZE_PX * grainSizePx;
  context.globalAlpha = opacity;
  for (let y = 0; y < context.canvas.height; y += tileSizePx) {
    for (let x = 0; x < context.canvas.width; x += tileSizePx) {
      context.drawImage(texture, x, y, tileSizePx, tileSizePx);
    }
  }
  context.globalAlpha = 1;
}
