import escape from 'lodash/escape.js';

const STYLE = `
  body { margin: 0; padding: 48px 16px; background: #eef1f6; color: #16233b; font: 16px system-ui }
  main { max-width: 340px; margin: auto; padding: 24px; border-top: 6px solid #1d4289; border-radius: 8px; background: #fff }
  h1 { margin: 0; font-size: 24px } label { display: block; margin-top: 16px; font-weight: 600 }
  input, button { box-sizing: border-box; width: 100%; min-height: 44px; margin-top: 6px; padding: 0 12px;
    border: 1px solid #6b7790; border-radius: 6px; background: #fff; color: inherit; font: inherit }
  button:first-of-type { margin-top: 20px; background: #1d4289; color: #fff } [role=alert] { color: #b00020 }`;

/** Renders the identity provider's login page, which loads no other resource. */
export const renderLoginPage = ({ name, hint = '', error }) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escape(name)} login</title>
<style>${STYLE}</style>
<main>
  <h1>${escape(name)}</h1>
  <p>Log in to continue to Pinnie.</p>
  ${error ? `<p role="alert">${escape(error)}</p>` : ''}
  <form method="post">
    <label for="email">Campus email</label><input id="email" name="email" type="email" autofocus>
    <label for="password">Campus password</label><input id="password" name="password" type="password">
    <button>Log in</button>
    <button name="cancel" formnovalidate>Cancel</button>
  </form>
  <p><small>${escape(hint)}</small></p>
</main>`;
