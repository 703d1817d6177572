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
    <!-- In place, because Chrome fetches an icon's file again at each change of screen, in the way of the tap's write. -->
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='160 160 704 704' fill='none' stroke-linecap='round' stroke-linejoin='round'%3E%3Crect x='160' y='160' width='704' height='704' rx='140' fill='%230D0F1A'/%3E%3Cpath d='M512 262a250 250 0 1 0 250 250' stroke='%23D4A843' stroke-width='60'/%3E%3Cpath d='M512 400v112l-76 56' stroke='%23ECECF1' stroke-width='48'/%3E%3Cpath d='M684 262l78 78-78 78-78-78z' fill='%23B39DDB' stroke='%23B39DDB' stroke-width='24'/%3E%3C/svg%3E"
    />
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
