import escape from 'lodash/escape.js';

const STYLE = `
  * { box-sizing: border-box; }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; padding: 20px; background: #eef1f7;
    color: #1c2435; font: 16px/1.45 system-ui, sans-serif; }
  main { width: 100%; max-width: 380px; padding: 28px; border-top: 6px solid #2b4a9b; border-radius: 10px;
    background: #fff; box-shadow: 0 8px 28px #1c243520; }
  header { color: #2b4a9b; font-weight: 700; }
  h1 { margin: 18px 0 4px; font-size: 24px; }
  p { margin: 0; color: #4d576b; }
  [role=alert] { margin-top: 16px; padding: 10px 12px; border-radius: 6px; background: #fce9e7; color: #a3211a; }
  label { display: block; margin: 16px 0 4px; font-weight: 600; }
  input, button { width: 100%; min-height: 46px; padding: 0 12px; border: 1px solid #76809a; border-radius: 6px;
    font: inherit; }
  button { margin-top: 22px; border: 0; background: #2b4a9b; color: #fff; font-weight: 600; cursor: pointer; }
  button[name=cancel] { margin-top: 8px; background: none; color: #2b4a9b; }`;

const page = (title, body) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} · Local Health Records</title>
<style>${STYLE}</style>
<main><header>✚ Local Health Records</header><h1>${title}</h1>${body}</main>
</html>`;

export const loginPage = ({ username = '', refused = false } = {}) =>
  page(
    'Staff login',
    `<p>Porchlight will receive your name and staff ID.</p>
    ${refused ? '<p role="alert">That username and password do not match.</p>' : ''}
    <form method="post">
      <label for="username">Username</label>
      <input id="username" name="username" value="${escape(username)}" autocomplete="username"
        autocapitalize="none" required autofocus>
      <label for="password">Password</label>
      <input id="password" name="password" type="password" autocomplete="current-password" required>
      <button>Log in</button>
      <button name="cancel" formnovalidate>Cancel</button>
    </form>`,
  );

export const errorPage = (problem) => page('Could not log in', `<p role="alert">${escape(problem)}</p>`);
