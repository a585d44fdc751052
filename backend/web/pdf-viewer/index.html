<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Document</title>
    <style>
      body {
        margin: 0;
        background: #111827;
        color: #f9fafb;
        font:
          16px system-ui,
          sans-serif;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 8px;
        background: white;
      }
      p {
        margin: 24px;
      }
      progress {
        display: block;
        margin: 48px auto;
        accent-color: #10b981;
        color-scheme: dark;
      }
    </style>
    <script type="module" src="viewer.js"></script>
  </head>
  <body>
    <main><progress aria-label="Loading"></progress></main>
  </body>
</html>
