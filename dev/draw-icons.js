// `npm run icons` renders the app icons and the splash image from `frontend/assets/mark.json`.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const getAssetPath = (name) =>
  fileURLToPath(new URL(`../frontend/assets/${name}`, import.meta.url));
const mark = JSON.parse(readFileSync(getAssetPath('mark.json')));

// `scale` is the mark's size relative to the image. Android crops an adaptive icon to its center.
const ICONS = {
  'icon.png': { scale: 0.62, background: '#0B0F19' },
  'adaptive-icon.png': { scale: 0.44 },
  'monochrome-icon.png': { scale: 0.44, stroke: '#FFFFFF' },
  'splash.png': { scale: 0.66 },
};

for (const [name, { scale, background = 'none', stroke = '#10B981' }] of Object.entries(ICONS)) {
  const size = mark.side / scale;
  const origin = (mark.side - size) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${origin} ${origin} ${size} ${size}">
    <rect x="${origin}" y="${origin}" width="${size}" height="${size}" fill="${background}"/>
    <path d="${mark.path}" fill="none" stroke="${stroke}" stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  await (background === 'none' ? image : image.removeAlpha()).png().toFile(getAssetPath(name));
}
