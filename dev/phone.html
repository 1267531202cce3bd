<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Twoyes</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./phone/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash-screen"></div>
  </body>
</html>
