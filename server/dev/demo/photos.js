import sharp from 'sharp';

const drawRepeated = (count, draw) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const drawBox = (x, y, width, height, fill, angle = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="3" fill="${fill}" transform="rotate(${angle} ${x} ${y})"/>`;

const drawShadow = (x, y, radius) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius / 7}" opacity="0.2"/>`;

const drawBackdrop = (upperFill, lowerFill, horizon) =>
  drawBox(-5, -5, 810, 610, upperFill) + drawBox(-5, horizon, 810, 610, lowerFill);

const drawBlockWall = (rowCount) =>
  drawRepeated(rowCount * 9, (index) => {
    const row = Math.floor(index / 9);
    return drawBox((index % 9) * 100 - (row % 2) * 50, row * 50, 96, 46, '#c3c1ba');
  });

const drawCone = (x, y) => `${drawShadow(x, y + 10, 60)}${drawBox(x - 48, y, 96, 12, '#1f2937')}
  <path d="M${x - 34} ${y}l27 -130h14l27 130z" fill="#f1641e"/>
  <path d="M${x - 23} ${y - 54}l7 -32h32l7 32z" fill="#f8fafc"/>`;

const drawCarton = (x, y, angle) =>
  `<g transform="rotate(${angle} ${x} ${y})">${drawBox(x, y, 126, 96, '#c8975a')}
  ${drawBox(x + 54, y, 18, 96, '#e3c08c')}${drawBox(x + 10, y + 62, 32, 22, '#f5f1e8')}</g>`;

const SCENES = {
  scaffold: () => `${drawBackdrop('#b9d7ee', '#a39683', 530)}${drawBox(90, 70, 620, 460, '#b5694d')}
    ${drawRepeated(6, (index) => drawBox(150 + (index % 3) * 190, 120 + Math.floor(index / 3) * 210, 110, 110, '#3b4d5e'))}
    ${drawRepeated(4, (index) => drawBox(110 + index * 190, 40, 11, 510, '#d5dae0'))}
    ${drawRepeated(2, (index) => drawBox(95, 240 + index * 210, 610, 24, '#dcb36a') + drawBox(100, 120 + index * 210, 600, 10, '#d5dae0') + drawBox(100, 180 + index * 210, 600, 10, '#f5b014'))}
    ${drawBox(470, 470, 34, 50, '#16a34a')}${drawCone(730, 560)}`,
  offcuts: () => `${drawBackdrop('#a9a7a0', '#8d8c88', 350)}${drawBlockWall(7)}
    ${drawBox(500, 70, 190, 280, '#2f6b4f')}${drawBox(515, 215, 160, 12, '#d5dae0')}${drawBox(555, 22, 80, 36, '#22c55e')}
    ${drawShadow(470, 500, 270)}
    ${drawRepeated(8, (index) => drawBox(230 + index * 36, 400 + ((index * 37) % 110), 260 - index * 12, 22, ['#dcb36a', '#c99a52', '#e8c98d'][index % 3], ((index * 29) % 50) - 28))}
    <path d="M-10 560c150 -90 190 60 330 -10s240 70 490 -10" fill="none" stroke="#f5b014" stroke-width="8"/>`,
  pallet: () => `${drawBackdrop('#dfe3e6', '#9a9c9e', 400)}
    ${drawRepeated(4, (index) => drawBox(30 + index * 240, 0, 18, 410, '#2457a6'))}
    ${drawRepeated(2, (index) => drawBox(0, 130 + index * 150, 800, 16, '#f1641e'))}
    ${drawRepeated(3, (index) => drawCarton(90 + index * 240, 34, 0))}${drawShadow(400, 545, 300)}
    ${drawBox(130, 500, 320, 14, '#b98a4b')}${drawRepeated(3, (index) => drawBox(130 + index * 142, 514, 36, 26, '#96692f'))}
    ${drawCarton(150, 404, 0)}${drawCarton(282, 404, 0)}${drawCarton(230, 300, 9)}${drawCarton(480, 420, 24)}${drawCarton(610, 470, -14)}`,
  spill: () => `${drawBackdrop('#a9a7a0', '#93928e', 300)}${drawBlockWall(6)}
    <path d="M300 420c90 -30 260 -20 310 30s-60 50 -110 80s-240 30 -260 -20s-10 -70 60 -90z" fill="#2b2620" opacity="0.85"/>
    ${drawShadow(240, 432, 110)}${drawBox(160, 190, 160, 240, '#2457a6')}
    ${drawRepeated(4, (index) => drawBox(155, 186 + index * 78, 170, 10, '#1b4382'))}${drawBox(217, 285, 46, 46, '#dc2626', 0)}
    ${drawCone(690, 500)}${drawCone(110, 560)}`,
};

/** Resolves with a PNG of one of SCENES. */
export function drawPhoto(scene) {
  const svg = `<svg width="1200" height="900" viewBox="0 0 800 600">${SCENES[scene]()}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}
