<!doctype html>
<html lang="bn">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root" style="display: flex; height: 100vh"></div>
    <script type="module" src="/index.js"></script>
  </body>
</html>
