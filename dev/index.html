<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Northing</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Simulated world"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
