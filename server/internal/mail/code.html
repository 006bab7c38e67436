<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Your Bobbin code</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #1c1c1e !important; }
        .card { background: #2c2c2e !important; }
        .primary { color: #ffffff !important; }
        .secondary { color: #aeaeb2 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; padding: 32px 16px; background: #f2f2f7;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 440px; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; text-align: center;">
      <tr>
        <td class="primary" style="padding-bottom: 20px; color: #1c1c1e; font-size: 26px; font-weight: 800;">Bobbin</td>
      </tr>
      <tr>
        <td class="card" style="padding: 32px 24px; background: #ffffff; border-radius: 16px;">
          <h1 class="primary" style="margin: 0; color: #1c1c1e; font-size: 22px;">Here's your sign-in code</h1>
          <p class="secondary" style="margin: 8px 0 24px; color: #5f5f65; font-size: 16px; line-height: 23px;">
            Type it into Bobbin to keep your projects and films on all your devices.
          </p>
          <div style="padding: 7px; background: #ffc94a; border-radius: 16px;">
            <div style="padding: 16px 0 16px 8px; border: 2px dashed #fff8ea; border-radius: 10px; color: #3a2600; font-size: 36px; font-weight: 700; letter-spacing: 8px;">{{.Code}}</div>
          </div>
          <p class="secondary" style="margin: 24px 0 0; color: #5f5f65; font-size: 16px; line-height: 23px;">
            It works once, for the next {{.LifetimeMinutes}} minutes.
          </p>
        </td>
      </tr>
      <tr>
        <td class="secondary" style="padding: 20px 16px 0; color: #5f5f65; font-size: 13px; line-height: 19px;">
          Didn't ask for a code? You can ignore this email. Nobody can sign in without the code, so keep it to yourself.
        </td>
      </tr>
    </table>
  </body>
</html>
