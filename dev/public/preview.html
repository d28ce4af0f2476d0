<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Jorum</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="/dev/preview.bundle?platform=web&dev=true"></script>
  </body>
</html>
