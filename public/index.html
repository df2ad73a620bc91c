<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="color-scheme" content="light dark">
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; }
      #root { display: flex; }
      * { scrollbar-width: thin; }
            input { text-overflow: ellipsis; }
      div:has(> [data-list-cell]) { reading-flow: source-order; }
    </style>
  </head>
  <body>
    <noscript>
      <p>Chancery needs JavaScript. Turn it on for this address, then reload the page.</p>
      <p lang="de">Chancery benötigt JavaScript. Schalten Sie es für diese Adresse ein und laden Sie die Seite neu.</p>
      <p lang="fr">Chancery nécessite JavaScript. Activez-le pour cette adresse, puis rechargez la page.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
