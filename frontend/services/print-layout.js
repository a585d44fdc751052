import { html } from '@gablebook/rules/html.js';
import { paperColor } from '@/styles/theme';

/** Returns a printable HTML document for `exportPdf`. `body` is markup from the `html` template tag. */
export const renderPrintDocument = ({ title, subtitle, orientation = 'portrait', body }) =>
  String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          <style>
            @page {
              size: letter ${orientation};
              margin: 0.5in;
            }
            body {
              margin: 0;
              font:
                10pt/1.4 system-ui,
                Helvetica,
                Arial,
                sans-serif;
              color: ${paperColor.text};
              overflow-wrap: break-word;
              print-color-adjust: exact;
            }
            header {
              margin-bottom: 12pt;
              padding-bottom: 8pt;
              border-bottom: 2pt solid ${paperColor.accent};
            }
            h1 {
              margin: 0;
              font-size: 18pt;
            }
            h2 {
              margin: 16pt 0 6pt;
              font-size: 11pt;
              break-after: avoid;
            }
            p {
              margin: 2pt 0;
              white-space: pre-line;
            }
            table {
              width: 100%;
              border-collapse: collapse;
            }
            tr {
              break-inside: avoid;
            }
            th,
            td {
              padding: 4pt;
              border-bottom: 0.5pt solid ${paperColor.divider};
              text-align: left;
              vertical-align: top;
            }
            .secondary {
              color: ${paperColor.secondary};
            }
          </style>
        </head>
        <body>
          <header>
            <h1>${title}</h1>
            <p class="secondary">${subtitle}</p>
          </header>
          ${body}
        </body>
      </html>`,
  );
