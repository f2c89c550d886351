<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Intramural leagues, fitness classes and clubs at your college." />
    <meta name="theme-color" content="#000000" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <title>Pinnie</title>
  </head>
  <body>
    <div id="root"><img class="launch" src="/favicon.svg" alt="Pinnie" /></div>
    <script type="module" src="./index.web.js"></script>
  </body>
</html>
