<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Returning to Porchlight</title>
  </head>
  <body>
    <script>
      window.opener?.postMessage(location.search, location.origin);
    </script>
  </body>
</html>
