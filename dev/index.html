<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Paraph preview</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./preview/panel.css" />
  </head>
  <body>
    <!-- A frame gives the app a window of its own, with a phone's size. -->
    <iframe title="Phone" src="./phone.html"></iframe>
    <aside id="panel"></aside>
  </body>
</html>
