<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kapsel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/inter/opsz.css" />
    <link rel="stylesheet" href="/leaflet/leaflet.css" />
    <link rel="stylesheet" href="/common.css" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <pre id="splash">Starting…</pre>
    <div class="status-bar" aria-hidden="true">
      <span class="status-time"></span>
      <svg width="54" height="12" viewBox="0 0 54 12" fill="currentColor">
        <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z" />
        <rect
          x="27.5"
          y="0.5"
          width="23"
          height="11"
          rx="3.5"
          fill="none"
          stroke="currentColor"
          opacity="0.4"
        />
        <rect x="29" y="2" width="20" height="8" rx="2" />
        <rect x="52" y="4" width="1.5" height="4" rx="0.75" opacity="0.4" />
      </svg>
    </div>
    <div class="home-indicator"></div>
    <script>
      function showError(message) {
        const splash = document.getElementById('splash');
        splash?.replaceChildren(message);
        splash?.setAttribute('role', 'alert');
      }
      async function showBuildError(bundleUrl) {
        const response = await fetch(bundleUrl);
        const { message } = await response.json();
        console.error(message);
        showError(message);
      }
      addEventListener('error', event => showError(event.message));
      addEventListener('unhandledrejection', event => showError(event.reason));
    </script>
    <script
      src="/dev/preview/phone/main.bundle?platform=web"
      onerror="showBuildError(this.src)"
    ></script>
  </body>
</html>
