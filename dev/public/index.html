<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Eaveline</title>
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; }
      #root { display: flex; }
      /* The app draws the focus ring of a text box itself. */
      input, textarea { outline: none; }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
