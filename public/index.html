<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="no-referrer" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0d0f1a;
        color: #ececf1;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 480px;
        margin: 0 auto;
      }
      :focus-visible {
        outline: 2px solid #ececf1;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>This diary needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
