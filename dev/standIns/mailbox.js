import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

async function parseMessage(stream, session) {
  const { subject, text, headers } = await PostalMime.parse(await buffer(stream));
  const to = session.envelope.rcptTo.map(({ address }) => address).join();
  return { to, subject, text, headers, receivedAt: new Date() };
}

/** A local SMTP server that keeps what it receives. It refuses any address in `refused`. */
export async function startMailbox({ port = 0, messages = [] } = {}) {
  const refused = new Set();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) =>
      done(refused.has(address) ? Object.assign(new Error('No such user'), { responseCode: 550 }) : null),
    onData(stream, session, done) {
      parseMessage(stream, session).then(message => {
        messages.push(message);
        done();
      }, done);
    },
  });
  // A sender that is killed mid-message is no fault of the mailbox.
  server.on('error', () => {});
  await new Promise(resolve => server.listen(port, '127.0.0.1', resolve));

  return {
    port: server.server.address().port,
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    messages,
    refused,
    sentTo: address => messages.filter(message => message.to === address),
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
