<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Alcove preview</title>
    <link rel="stylesheet" href="./preview.css" />
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="phone"><p id="starting">Starting the preview…</p></main>
    <aside id="outside"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
