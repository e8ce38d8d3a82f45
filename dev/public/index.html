<!doctype html>
<html lang="he" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>שבילון</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: light-dark(#d8ccba, #0e0c0a);
      }
      /* Phone width. The transform also confines modals, which have fixed positions. */
      body {
        max-width: 430px;
        height: 100%;
        margin: auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
        overflow: clip;
      }
      /* Phones draw neither scroll bars nor a focus ring around text fields. */
      * {
        scrollbar-width: none;
      }
      input:not([role='switch']),
      textarea {
        outline: none;
      }
      /* Phones apply thumbColor in both states; react-native-web turns an active thumb teal. */
      div:has(+ input[role='switch']) {
        background: white !important;
      }
      /* Phones detach an inactive screen and keep its layout. A browser leaves an inactive tab
   focusable, and collapses a covered screen, whose list then renders every row. */
      div[style*='z-index: -1'],
      div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
