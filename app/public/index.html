<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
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
        background: #f8fafc;
        /* Each weight of Inter is a family of its own, which must not be thickened again. */
        font-synthesis: style;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* Shown until the app's script has arrived, in the colours of src/lib/tokens.ts. */
      #starting {
        margin: auto;
        color: #64748b;
        font:
          16px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"><p id="starting" role="status">Loading…</p></div>
  </body>
</html>
