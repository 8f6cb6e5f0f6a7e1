const TILE = { width: 34, height: 26 };
const MODULE = { width: 128, height: 196, gap: 5, columnCount: 6, rowCount: 10 };
const RIDGE_Y = -270;

export function drawRoofScene(context: CanvasRenderingContext2D, getRandom: () => number): void {
  const sky = context.createLinearGradient(0, -500, 0, -100);
  sky.addColorStop(0, '#3D8BDB');
  sky.addColorStop(1, '#D5EAFA');
  context.fillStyle = sky;
  context.fillRect(-600, -600, 1200, 1200);

  const zoom = 1 + getRandom() ** 2 * 1.4;
  context.transform(zoom, (getRandom() - 0.5) * 0.3, (getRandom() - 0.5) * 0.6, zoom * 0.9, 0, 0);
  drawTiles(context, getRandom);

  const left = -480 + getRandom() * 260;
  for (let index = 0; index < 18; index += 1) {
    const x = left + (index % 6) * (MODULE.width + MODULE.gap);
    const y = RIDGE_Y + 70 + Math.floor(index / 6) * (MODULE.height + MODULE.gap);
    drawModule(context, x, y, getRandom);
  }
}

function drawTiles(context: CanvasRenderingContext2D, getRandom: () => number): void {
  context.fillStyle = '#4A2014';
  context.fillRect(-900, RIDGE_Y, 1800, 1100);
  for (let y = RIDGE_Y; y < 800; y += TILE.height) {
    for (let x = -900; x < 900; x += TILE.width) {
      context.fillStyle = `hsl(${12 + getRandom() * 8} 62% ${36 + getRandom() * 12}%)`;
      context.beginPath();
      context.roundRect(x, y, TILE.width - 2, TILE.height - 3, [0, 0, 9, 9]);
      context.fill();
    }
  }
}

function drawModule(
  context: CanvasRenderingContext2D,
  x: number,
  y: number,
  getRandom: () => number,
): void {
  context.fillStyle = 'rgba(0, 0, 0, 0.45)';
  context.fillRect(x + 6, y + 9, MODULE.width, MODULE.height);
  context.fillStyle = '#B4BDC9';
  context.fillRect(x, y, MODULE.width, MODULE.height);

  const cellWidth = (MODULE.width - 5) / MODULE.columnCount;
  const cellHeight = (MODULE.height - 5) / MODULE.rowCount;
  for (let index = 0; index < MODULE.columnCount * MODULE.rowCount; index += 1) {
    const cellX = x + 3 + (index % MODULE.columnCount) * cellWidth;
    const cellY = y + 3 + Math.floor(index / MODULE.columnCount) * cellHeight;
    context.fillStyle = `hsl(220 66% ${15 + (cellX - cellY) / 70 + getRandom() * 3}%)`;
    context.fillRect(cellX, cellY, cellWidth - 0.8, cellHeight - 0.8);
  }
}
