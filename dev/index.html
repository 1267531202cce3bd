<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Twoyes preview</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./dashboard/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
