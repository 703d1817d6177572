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
      href="data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAACAAAAAgCAMAAABEpIrGAAAARVBMVEUMDhkYGSYlIR5COCSTdjStijofICp3YC/VqELEmz88OU6vmddyZZDHnj9kUiuto8IrKCc/OlXMzdKQkZhRU1zn5+1XRyh5ms7EAAAA60lEQVQ4y81SSxaDIAzkk5SggBQ/9z9qAcEK+ty2swJmkkxCGPs7cPHECgmIkI+vO1ohReiUYxjNlQciC8rJxE/jRSFiOPj9/B4TDO/itasXkwVjI3BEO++H6DArhq5AcR+mGMjnjmeStC+CkDrkpuUZlATM74ILkFSZ5FcgTiY5FotsOASyzLRmyAKxhHXmtS8UfQk+r6upFRRhYxKzICxH1cN3xkY2tfnyx4u3tN0Nqst5GrW1rrnX0Z9snhXOEnS7lb9blvpgmx6LIi4MoXIOQNMlfs+bVy7ComP32CBuLcL2tNrice9/hA+UDwhsWCIAdwAAAABJRU5ErkJggg=="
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
