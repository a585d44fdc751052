// Small files, drawn in code, for the sample accounts and the tests.
import { html } from '@gablebook/rules/html.js';
import sharp from 'sharp';

export const renderSvg = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );

/** Returns a PNG of a curve that is derived from `name`. */
export function renderSignatureImage(name) {
  const loops = [...name]
    .slice(0, 12)
    .map((letter) => `q 14 ${((letter.codePointAt(0) * 37) % 150) - 85} 34 0`);
  return renderSvg(
    520,
    160,
    `<path d="M 40 95 ${loops.join(' ')}" fill="none" stroke="#111827" stroke-width="4"/>`,
  )
    .png()
    .toBuffer();
}

export const renderCaptionedImage = (caption, color = '#475569') =>
  renderSvg(
    800,
    600,
    html`<rect width="800" height="600" fill="${color}" /><text
        x="400"
        y="315"
        font-family="sans-serif"
        font-size="44"
        fill="white"
        text-anchor="middle"
        >${caption}</text
      >`,
  )
    .jpeg()
    .toBuffer();

/** A one-page PDF with these lines of plain text. */
export function pdfWith(lines) {
  const text = lines.map((line) => `(${line.replace(/[()\\]/g, '\\$&')}) Tj T*`).join('\n');
  const content = `BT /F 14 Tf 22 TL 72 720 Td\n${text}\nET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + table + trailer, 'latin1');
}
