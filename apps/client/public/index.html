<!doctype html>
<html lang="en">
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
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid CanvasText;
        outline-offset: -1px;
      }
      button:focus-visible {
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
