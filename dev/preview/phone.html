<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- When the emulator stops, Firestore tests the network by loading an image from Google. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:" />
    <link rel="icon" href="data:," />
    <title>Porchlight</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone.jsx"></script>
  </body>
</html>
