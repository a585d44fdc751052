// Flat illustrations of an apartment, rendered from SVG, for the sample listing.
import { renderSvg } from '../acting/files.js';

const drawRect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" rx="${radius}"/>`;

const drawCircle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const drawWindow = (x, y, width, height) => [
  drawRect(x - 8, y - 8, width + 16, height + 16, '#FFFDF7', 4),
  drawRect(x, y, width, height, '#B9DDF2'),
  drawRect(x + width / 2 - 3, y, 6, height, '#FFFDF7'),
  drawRect(x, y + height / 2 - 3, width, 6, '#FFFDF7'),
];

const drawEmptyRoom = (wallColor) => [
  drawRect(0, 0, 1200, 800, wallColor),
  drawRect(0, 600, 1200, 20, '#FFFDF7'),
  drawRect(0, 620, 1200, 180, '#C08F5F'),
  [660, 705, 755].map((y) => drawRect(0, y, 1200, 3, '#AD7D50')),
];

const drawTree = (x) => [
  drawRect(x - 12, 480, 24, 210, '#6B4A33'),
  drawCircle(x, 400, 105, '#4E8B5B'),
  drawCircle(x - 60, 470, 70, '#5C9C68'),
  drawCircle(x + 60, 465, 72, '#437C50'),
];

const drawExterior = () => [
  drawRect(0, 0, 1200, 800, '#CFE8F7'),
  drawCircle(1060, 120, 56, '#FFE9A8'),
  drawRect(0, 670, 1200, 130, '#86B874'),
  drawRect(290, 130, 620, 550, '#B5624A'),
  drawRect(270, 105, 660, 34, '#5B4038', 4),
  [185, 345].map((y) => [350, 550, 750].map((x) => drawWindow(x, y, 100, 105))),
  [350, 750].map((x) => drawWindow(x, 510, 100, 105)),
  drawRect(545, 515, 110, 165, '#23504A', 6),
  drawRect(530, 680, 140, 120, '#DDD6C8'),
  [140, 1060].map(drawTree),
];

const drawLivingRoom = () => [
  drawEmptyRoom('#EFE6D8'),
  [730, 940].map((x) => drawWindow(x, 140, 170, 330)),
  drawRect(270, 160, 220, 150, '#FFFDF7', 4),
  drawCircle(380, 235, 48, '#E0995E'),
  drawRect(130, 690, 700, 70, '#E9DFCB', 35),
  drawRect(150, 400, 460, 200, '#3F7470', 32),
  drawRect(115, 510, 530, 145, '#4C8782', 28),
  [190, 480].map((x) => drawRect(x, 445, 90, 85, '#F2C572', 16)),
];

const drawKitchen = () => [
  drawEmptyRoom('#E4EBE6'),
  drawWindow(400, 150, 220, 210),
  [90, 220, 680, 810].map((x) => drawRect(x, 120, 122, 200, '#FFFDF7', 6)),
  [90, 260, 430, 600, 770].map((x) => [
    drawRect(x, 465, 164, 190, '#48657F', 4),
    drawRect(x + 57, 490, 50, 8, '#E8CF94', 4),
  ]),
  drawRect(80, 440, 864, 25, '#F7F3EA', 4),
  drawRect(505, 385, 10, 55, '#8D979E', 5),
  drawRect(960, 190, 180, 465, '#C6CDD2', 14),
  drawRect(960, 360, 180, 6, '#9AA4AB'),
];

const drawBedroom = () => [
  drawEmptyRoom('#DDE3EE'),
  drawWindow(90, 150, 190, 300),
  drawRect(440, 340, 480, 230, '#8A6547', 24),
  [480, 700].map((x) => drawRect(x, 430, 180, 85, '#FFFDF7', 26)),
  drawRect(410, 500, 540, 210, '#F5F1E8', 24),
  drawRect(410, 575, 540, 135, '#C9775A', 20),
  drawRect(985, 525, 125, 130, '#8A6547', 8),
  drawRect(1042, 460, 10, 65, '#3D3D3D'),
  drawCircle(1047, 440, 42, '#FFE9A8'),
];

const renderJpeg = (shapes) =>
  renderSvg(1200, 800, shapes.flat(Infinity).join('')).jpeg({ quality: 92 }).toBuffer();

export const renderListingPhotos = () =>
  Promise.all([drawExterior(), drawLivingRoom(), drawKitchen(), drawBedroom()].map(renderJpeg));
