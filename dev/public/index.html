<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, user-scalable=no, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Font Creation Studio</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        user-select: none;
      }
      /* A browser scrolls a clipped view to reveal a focused field; a phone does not. */
      [role='dialog'] > div {
        overflow: clip !important;
      }
    </style>
    <link rel="stylesheet" href="/phone-frame.css" />
    <script src="/runtime/canvaskit.js"></script>
    <script src="/runtime/sql-wasm.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
