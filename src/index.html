<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; connect-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; media-src 'self' data: blob:; object-src 'none'; base-uri 'self'; form-action 'none'"
    />
    <meta name="keys" content="{}" />
    <title>Children Routine</title>
    <base href="./" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="preload" as="font" crossorigin href="fonts/andika-latin.woff2" />
    <link rel="icon" href="icon.svg" />
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="apple-touch-icon" href="icon-180.png" />
    <meta name="theme-color" content="#fff4de" />
  </head>
  <body style="background: #fff4de">
    <app-root></app-root>
    <svg
      id="splash"
      viewBox="0 0 100 100"
      aria-hidden="true"
      style="position: fixed; inset: 0; width: 140px; margin: auto"
    >
      <path d="M50 84V46" stroke="#3f8552" stroke-width="5" stroke-linecap="round" />
      <path d="M50 78C36 78 29 70 28 60c13 0 21 7 22 18m0 0c14 0 21-8 22-18-13 0-21 7-22 18" fill="#74b566" />
      <path
        d="m50 14 6.5 13 14 2-10 10 2.5 14L50 46l-13 7 2.5-14-10-10 14-2z"
        fill="#ffc53d"
        stroke="#ffc53d"
        stroke-width="6"
        stroke-linejoin="round"
      />
    </svg>
    <!-- Laying out a first word starts the font, which is slow, while the script is still on its way. -->
    <p id="first-word" aria-hidden="true">A a</p>
  </body>
</html>
