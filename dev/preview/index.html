<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Taplet preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./base.css" />
    <link rel="stylesheet" href="./system/phone.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body class="preview">
    <!-- The frame gives the app a window of the phone's size. Its script fills #system and #panel. -->
    <main class="phone">
      <iframe class="app" title="Taplet" src="/app.html"></iframe>
      <dialog id="sign-in" aria-label="Bank sign-in">
        <form method="dialog"><button>Cancel</button></form>
      </dialog>
      <div id="system"></div>
    </main>
    <aside id="panel" aria-label="Controls" popover></aside>
  </body>
</html>
