<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Tallyho</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: linear-gradient(#06230e, #004d1a, #007a2e);
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* Two rings, so that focus shows on white cards and on the backdrop alike. */
      :focus-visible:not(input, textarea, [tabindex='-1']) {
        outline: 2px solid #1e293b;
        box-shadow: 0 0 0 5px #ffb300;
      }
    </style>
  </head>
  <body>
    <noscript style="color: white">Tallyho needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
