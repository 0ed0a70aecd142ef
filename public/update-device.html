<!doctype html>
<!-- Shown in place of the app by a WebView too old to run it, so it has no script and only old CSS. -->
<!-- `npm run words` writes the sections. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Please update this device</title>
    <style>
      body { margin: 0; background: #fff4de; color: #3d3450; font: 18px/1.4 sans-serif; }
      main { max-width: 26em; margin: 0 auto; padding: 8vh 24px; }
      h1 { margin: 1.4em 0 0; font-size: 1.3em; line-height: 1.2; }
      p { margin: 0.4em 0 0; }
    </style>
    <link rel="icon" href="icon.svg" />
  </head>
  <body>
    <main>
      <img src="icon.svg" alt="" width="72" height="72" />
      <section lang="en" dir="ltr">
        <h1>Please update this device</h1>
        <p>Update Android System WebView and Chrome in the Play Store, or install the latest system update in Settings. Then open the app again. Any routines and stars on this device are safe.</p>
      </section>
      <section lang="es" dir="ltr">
        <h1>Please update this device</h1>
        <p>Update Android System WebView and Chrome in the Play Store, or install the latest system update in Settings. Then open the app again. Any routines and stars on this device are safe.</p>
      </section>
      <section lang="pt-BR" dir="ltr">
        <h1>Please update this device</h1>
        <p>Update Android System WebView and Chrome in the Play Store, or install the latest system update in Settings. Then open the app again. Any routines and stars on this device are safe.</p>
      </section>
      <section lang="fr" dir="ltr">
        <h1>Please update this device</h1>
        <p>Update Android System WebView and Chrome in the Play Store, or install the latest system update in Settings. Then open the app again. Any routines and stars on this device are safe.</p>
      </section>
      <section lang="de" dir="ltr">
        <h1>Please update this device</h1>
        <p>Update Android System WebView and Chrome in the Play Store, or install the latest system update in Settings. Then open the app again. Any routines and stars on this device are safe.</p>
      </section>
      <section lang="ar" dir="rtl">
        <h1>Please update this device</h1>
        <p>Update Android System WebView and Chrome in the Play Store, or install the latest system update in Settings. Then open the app again. Any routines and stars on this device are safe.</p>
      </section>
    </main>
  </body>
</html>
