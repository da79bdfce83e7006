<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Weekboard</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f3f4f6;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Weekboard needs JavaScript. Weekboard necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
