<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Curbnote</title>
    <style nonce="$nonce">
      :root {
        --background: #f5f7fa;
        --text: #14202a;
        --text-secondary: #526270;
        --primary: #3a5364;
        --on-primary: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0d1419;
          --text: #eef3f7;
          --text-secondary: #a6b5c2;
          --primary: #bbd2e2;
          --on-primary: #0f1c25;
        }
      }
      body {
        max-width: 360px;
        margin: 12vh auto;
        padding: 0 20px;
        background: var(--background);
        color: var(--text-secondary);
        font: 16px/1.45 system-ui, sans-serif;
        text-align: center;
      }
      h1 {
        margin: 0;
        color: var(--text);
        font-size: 30px;
        letter-spacing: -0.8px;
      }
      a {
        color: var(--primary);
        font-weight: 600;
      }
      .card {
        margin: 24px 0 12px;
        padding: 20px 8px;
        border-radius: 20px;
        background: #223644;
        color: #bccbd6;
        font-size: 14px;
      }
      #code {
        color: #ffffff;
        font-size: 34px;
        font-weight: 700;
        letter-spacing: 3px;
        -webkit-user-select: all;
        user-select: all;
      }
      #open {
        display: block;
        padding: 16px;
        border-radius: 16px;
        background: var(--primary);
        color: var(--on-primary);
        font-size: 17px;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Curbnote</h1>
      <p>Finish the visit note and the mileage log before you drive off.</p>
      <section id="invite" hidden>
        <div class="card">
          Your invite code
          <div id="code"></div>
        </div>
        <a id="open">Open in Curbnote</a>
        <p>Sign in with the e-mail address that the invite was sent to.</p>
      </section>
      <p>$download_hint</p>
    </main>
    <script nonce="$nonce">
      function showInvite() {
        const code = location.hash.match(/^#(\w{8})\b/)?.[1].toUpperCase();
        document.getElementById('invite').hidden = !code;
        if (code) {
          document.getElementById('code').textContent =
            code.slice(0, 4) + ' ' + code.slice(4);
          document.getElementById('open').href = 'curbnote://invite/' + code;
        }
      }
      addEventListener('hashchange', showInvite);
      showInvite();
    </script>
  </body>
</html>
