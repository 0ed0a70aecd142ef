<!doctype html>
<!-- Shown in place of the app by a WebView too old to run it, so it has no script and only old CSS. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Please update this device</title>
    <style>
      body { margin: 0; background: #fff4de; color: #3d3450; font: 18px/1.4 sans-serif; }
      main { max-width: 26em; margin: 0 auto; padding: 8vh 24px; }
      h1 { font-size: 1.6em; line-height: 1.2; }
    </style>
    <link rel="icon" href="icon.svg" />
  </head>
  <body>
    <main>
      <img src="icon.svg" alt="" width="72" height="72" />
      <h1>Please update this device</h1>
      <p>Children Routine needs a newer version of the part of the system that draws its screens.</p>
      <p>
        Update <b>Android System WebView</b> and <b>Chrome</b> in the Play Store, or install the latest system
        update in Settings. Then open the app again.
      </p>
      <p>Any routines and stars on this device are safe.</p>
    </main>
  </body>
</html>
