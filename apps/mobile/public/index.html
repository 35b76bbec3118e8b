<!doctype html>
<html lang="en-NG">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f5f6f3, #0c1310);
      }
      #root {
        display: flex;
      }
      /* Fields draw their own focus ring. */
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Naira Wallet needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
