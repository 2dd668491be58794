<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Returning to Porchlight</title>
  </head>
  <body>
    <script type="module">
      import { passAnswerOn } from '#src/browser/browser-sign-in.js';

      passAnswerOn();
    </script>
  </body>
</html>
