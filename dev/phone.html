<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Paraph</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./preview/phone.css" />
  </head>
  <body>
    <main id="phone"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
