<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>Gablebook</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0b0f19;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible:where(:not(input, textarea)) {
        outline: 2px solid #34d399;
        outline-offset: -2px;
      }
      /* Scrolls a focused control clear of the floating tab bar. */
      main div {
        scroll-padding-bottom: 88px;
      }
    </style>
  </head>
  <body>
    <noscript>Gablebook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
