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
        <h1>Actualiza este dispositivo</h1>
        <p>Actualiza Android System WebView y Chrome en Play Store, o instala la última actualización del sistema en Ajustes. Luego vuelve a abrir la app. Las rutinas y las estrellas de este dispositivo están a salvo.</p>
      </section>
      <section lang="pt-BR" dir="ltr">
        <h1>Atualize este aparelho</h1>
        <p>Atualize o Android System WebView e o Chrome na Play Store, ou instale a última atualização do sistema nas Configurações. Depois, abra o app de novo. As rotinas e estrelas deste aparelho estão seguras.</p>
      </section>
      <section lang="fr" dir="ltr">
        <h1>Mettez cet appareil à jour</h1>
        <p>Mettez à jour Android System WebView et Chrome dans le Play Store, ou installez la dernière mise à jour du système dans les réglages. Rouvrez ensuite l’appli. Les routines et les étoiles de cet appareil sont intactes.</p>
      </section>
      <section lang="de" dir="ltr">
        <h1>Bitte aktualisiere dieses Gerät</h1>
        <p>Aktualisiere Android System WebView und Chrome im Play Store, oder installiere in den Einstellungen das neueste Systemupdate. Öffne die App dann wieder. Routinen und Sterne auf diesem Gerät bleiben erhalten.</p>
      </section>
      <section lang="ar" dir="rtl">
        <h1>يُرجى تحديث هذا الجهاز</h1>
        <p>يُرجى تحديث Android System WebView وChrome من متجر Play، أو تثبيت آخر تحديث للنظام من الإعدادات، ثم فتح التطبيق من جديد. الروتينات والنجوم على هذا الجهاز في أمان.</p>
      </section>
    </main>
  </body>
</html>
