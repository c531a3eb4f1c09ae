<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>Warmread</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="app"></main>
    <aside id="controls" popover="manual" aria-label="Developer controls"></aside>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
