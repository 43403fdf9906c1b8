// Usage: node scripts/drawIcons.js
// Draws the images in assets/ from the logo's geometry, with the server's image library.
const { createRequire } = require('node:module');
const path = require('node:path');

const sharp = createRequire(path.join(__dirname, '../server/package.json'))('sharp');

const SQUARE = '<rect width="100" height="100" fill="#0f172a"/>';
const ROUNDED_SQUARE = '<rect width="100" height="100" rx="24" fill="#0f172a"/>';

// Android masks an adaptive icon, and its splash icon, to a central circle.
const IMAGES = [
  { name: 'icon', size: 1024, background: SQUARE, scale: 0.9 },
  { name: 'adaptive-icon', size: 1024, scale: 0.62 },
  { name: 'monochrome-icon', size: 1024, scale: 0.62, midrailColor: '#fff' },
  { name: 'splash-icon', size: 1024, background: ROUNDED_SQUARE },
  { name: 'notification-icon', size: 96, scale: 1.2, midrailColor: '#fff' },
];

function createSvg({ size, background = '', scale = 1, midrailColor = '#f59e0b' }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${background}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -51.5)"
       fill="none" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
      <path d="M28 75V28H72V75" stroke="#fff"/>
      <path d="M17 53H83" stroke="${midrailColor}"/>
    </g>
  </svg>`;
}

for (const image of IMAGES) {
  const outputPath = path.join(__dirname, '../assets', `${image.name}.png`);
  sharp(Buffer.from(createSvg(image)))
    .png({ palette: true })
    .toFile(outputPath);
}
