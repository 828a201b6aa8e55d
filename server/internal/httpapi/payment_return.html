<!doctype html>
<html lang="id">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
    />
    <meta http-equiv="refresh" content="0; url=lontar://payment-return" />
    <title>Kembali ke Lontar · Return to Lontar</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        --background: #f5f3ee;
        --surface: #fcfbf9;
        --border: #e6e2d8;
        --text: #0b1b32;
        --text-secondary: #5b616b;
        --primary: #0b1b32;
        --on-primary: #ffffff;
        --hero: #0b1b32;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0a0f1e;
          --surface: #111a33;
          --border: #223158;
          --text: #f8fafc;
          --text-secondary: #9aa6b8;
          --primary: #d4af37;
          --on-primary: #2a2108;
          --hero: #18254a;
        }
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        background: var(--background);
        color: var(--text);
        font:
          1rem/1.5 Inter,
          system-ui,
          sans-serif;
      }
      main {
        display: flex;
        flex-direction: column;
        gap: 16px;
        max-width: 420px;
        min-height: 100dvh;
        margin: auto;
        padding: 16px 16px max(24px, env(safe-area-inset-bottom));
      }
      header {
        display: flex;
        flex: 1;
        flex-direction: column;
        position: relative;
        isolation: isolate;
        overflow: hidden;
        padding: 24px;
        border-radius: 20px;
        background: var(--hero);
        color: #b6c2d4;
      }
      .pattern {
        position: absolute;
        inset: 0;
        z-index: -1;
        mask-image: linear-gradient(225deg, black, transparent 65%);
      }
      h1 {
        margin-top: auto;
        padding-top: 48px;
        color: #ffffff;
        font-size: 1.75rem;
        line-height: 1.25;
        letter-spacing: -0.02em;
      }
      em {
        color: #d4af37;
        font-weight: 400;
      }
      section {
        padding: 16px;
        border: 1px solid var(--border);
        border-radius: 16px;
        background: var(--surface);
      }
      section [lang='en'] {
        margin-top: 12px;
        padding-top: 12px;
        border-top: 1px solid var(--border);
        color: var(--text-secondary);
        font-size: 0.875rem;
      }
      a {
        margin-top: auto;
        padding: 14px 16px;
        border-radius: 26px;
        background: var(--primary);
        color: var(--on-primary);
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
    </style>
  </head>
  <body>
    <main>
      <header>
        <svg class="pattern" width="100%" height="100%" aria-hidden="true">
          <pattern
            id="kawung"
            width="44"
            height="44"
            patternUnits="userSpaceOnUse"
          >
            <g fill="none" stroke="#d4af37" stroke-opacity="0.5">
              <circle cx="22" cy="22" r="22" />
              <circle r="22" />
              <circle cx="44" r="22" />
              <circle cy="44" r="22" />
              <circle cx="44" cy="44" r="22" />
            </g>
          </pattern>
          <rect width="100%" height="100%" fill="url(#kawung)" />
        </svg>
        <svg width="48" height="48" fill="#d4af37" aria-hidden="true">
          <use href="#leaf" opacity="0.45" transform="rotate(-66 9 39.5)" />
          <use href="#leaf" opacity="0.63" transform="rotate(-44 9 39.5)" />
          <use href="#leaf" opacity="0.82" transform="rotate(-22 9 39.5)" />
          <rect id="leaf" x="4" y="35" width="41" height="9" rx="4.5" />
          <circle cx="9" cy="39.5" r="2" fill="#0b1b32" />
        </svg>
        <h1>Kembali ke <em>Lontar</em></h1>
        <p lang="en">Return to Lontar</p>
      </header>
      <section>
        <p>
          Hasil pembayaran Anda tampil di aplikasi. Jika aplikasi tidak terbuka,
          ketuk tombol di bawah atau tutup halaman ini.
        </p>
        <p lang="en">
          The app shows the result of your payment. If it does not open, tap the
          button below or close this page.
        </p>
      </section>
      <a href="lontar://payment-return"
        >Buka Lontar · <span lang="en">Open Lontar</span></a
      >
    </main>
  </body>
</html>
