<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Emberwise</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #2a2d34;
        color-scheme: dark;
        overscroll-behavior: none;
        scrollbar-width: none;
      }
      body {
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
        background: #0e1014;
      }
      /*
       * A phone keeps a covered screen laid out and does not draw it. In a browser the navigators instead collapse a
       * covered stack screen, so that FlashList measures every row as 0 high and mounts them all, and they keep
       * painting an inactive tab.
       */
      [aria-hidden='true']:is([style*='display: none'], [style*='z-index: -1']) {
        display: flex !important;
        content-visibility: hidden;
      }
      /* With a mouse, the document is a phone-sized box. The transform makes it contain position: fixed dialogs. */
      @media (pointer: fine) and (min-width: 500px) {
        html {
          width: 390px;
          height: min(844px, 100vh);
          margin: max(0px, 50vh - 422px) auto 0;
        }
        body {
          transform: translate(0);
          user-select: none;
        }
        #root {
          border-radius: 24px;
        }
        * {
          scrollbar-width: none;
        }
      }
    </style>
    <link rel="stylesheet" href="/spatialControls.css" />
    <script src="/spatialControls.js" defer></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
