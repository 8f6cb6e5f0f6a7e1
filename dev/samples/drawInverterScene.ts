export function drawInverterScene(
  context: CanvasRenderingContext2D,
  getRandom: () => number,
): void {
  function fillBox(color: string, x: number, y: number, width: number, height: number, radius = 0) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, y, width, height, radius);
    context.fill();
  }

  fillBox('#8F8A80', -600, -600, 1200, 1200);
  for (let row = 0; row < 12; row += 1) {
    for (let x = -700 + (row % 2) * 100; x < 600; x += 200) {
      fillBox(`hsl(40 12% ${70 + getRandom() * 7}%)`, x, row * 100 - 600, 194, 94, 3);
    }
  }

  const zoom = 0.85 + getRandom() * 0.4;
  context.transform(zoom, (getRandom() - 0.5) * 0.14, 0, zoom, (getRandom() - 0.5) * 120, -60);
  context.lineWidth = 10;
  for (let index = 0; index < 5; index += 1) {
    const x = -150 + index * 62;
    context.strokeStyle = index % 2 === 0 ? '#15171A' : '#B3261E';
    context.stroke(
      new Path2D(`M${x} 180C${x} 330 ${x / 3} ${300 + getRandom() * 70} ${x / 3} 430`),
    );
    fillBox('#15171A', x - 11, 180, 22, 58, 5);
  }
  fillBox('#D9DCDF', -700, 420, 1400, 76);

  fillBox('rgba(0, 0, 0, 0.3)', -204, -252, 440, 470, 30);
  fillBox('#F4F6F8', -220, -270, 440, 470, 26);
  fillBox('#27313F', -220, 90, 440, 110, 20);
  fillBox('#111827', -110, -170, 220, 110, 10);
  fillBox('#22C55E', -50, -30, 100, 10, 5);
  fillBox('#C62828', 130, 118, 54, 54, 27);
  fillBox('#FFD600', -190, 10, 100, 60, 4);
  context.fillStyle = '#A7F3D0';
  context.font = 'bold 44px sans-serif';
  context.fillText(`${(4 + getRandom() * 3).toFixed(1)} kW`, -76, -100);
  context.fillStyle = '#111827';
  context.fill(new Path2D('M-134 16L-154 44H-142L-148 64L-126 35H-138Z'));
}
