import { html } from '@gablebook/rules/html.js';

export const sendPage = (reply, title, content) =>
  reply.type('text/html; charset=utf-8').send(
    html`<!doctype html>
      <html lang="en">
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          body {
            max-width: 720px;
            margin: 32px auto;
            padding: 0 24px;
            font:
              16px/1.5 system-ui,
              sans-serif;
            color: #111827;
          }
          button,
          input,
          select {
            font: inherit;
            padding: 10px 16px;
          }
          form,
          article {
            margin: 16px 0;
          }
          article {
            border-top: 1px solid #d1d5db;
          }
          pre {
            font: inherit;
            white-space: pre-wrap;
            overflow-wrap: anywhere;
          }
        </style>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </html>`.toString(),
  );
