<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Plughop</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        user-select: none;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #80808066 transparent;
      }
      /* The screens behind the current one stay mounted, and Tab must not reach them. */
      [aria-hidden='true'] :is(button, input, [tabindex]) {
        visibility: hidden;
      }
      button:enabled,
      [role='slider'] {
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <noscript>Plughop needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
