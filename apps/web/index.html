<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F2F3F4" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E1113" media="(prefers-color-scheme: dark)" />
    <!-- A page's address may hold a share code. -->
    <meta name="referrer" content="no-referrer" />
    <meta
      name="description"
      content="Plan aid-station splits from real finishers' results, and let your crew follow the race live."
    />
    <title>Pace Planner</title>
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <link rel="stylesheet" href="/src/page.css" />
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body>
    <noscript>Pace Planner needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="notice" role="alert"></div>
    <div id="root"></div>
  </body>
</html>
