import { once } from 'node:events';
import { createServer } from 'node:http';
import escape from 'lodash/escape.js';

const STYLE = `
  body { margin: 24px auto; max-width: 720px; padding: 0 16px; background: #000; color: #fff; font: 16px system-ui }
  article { margin: 12px 0; padding: 16px; border-radius: 16px; background: #131315 }
  h2 { margin: 0; font-size: 18px } small { color: #a6adb8 } pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }`;

const article = ({ subject, to, receivedAt, text }) =>
  `<article><h2>${escape(subject)}</h2><small>To ${escape(to)} at ${receivedAt.toLocaleTimeString()}</small><pre>${escape(text)}</pre></article>`;

/** Serves a page with a mailbox's newest messages, and gives its address. */
export async function serveMailboxPage(mailbox) {
  const server = createServer((_request, response) => {
    const articles = mailbox.messages.slice(-100).reverse().map(article).join('') || '<p>No mail yet.</p>';
    response.writeHead(200, { 'content-type': 'text/html; charset=utf-8', refresh: '10' });
    response.end(
      `<!doctype html><html lang="en"><title>Pinnie mailbox</title><style>${STYLE}</style><h1>Mailbox</h1>${articles}`,
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
