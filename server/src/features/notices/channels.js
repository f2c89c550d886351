import groupBy from 'lodash/groupBy.js';
import { translatorFor } from '../../platform/language.js';
import { unsubscribeToken } from './unsubscribe.js';

// A channel's `send` gives each message a `state`: sent, failed, waiting to be tried again, or null when not wanted.

async function sendPushes(parts, notice, messages) {
  for (const alike of Object.values(groupBy(messages, ({ title, body, link }) => `${title}\n${body}\n${link}`))) {
    const { title, body, link } = alike[0].title === null ? notice : alike[0];
    const state = await parts.pushSender
      .send(
        alike.map(message => message.userId),
        { id: notice.id, kind: notice.kind, title, body, link },
      )
      .then(
        () => 'sent',
        () => 'waiting',
      );
    for (const message of alike) message.state = state;
  }
}

function mailFor({ settings }, notice, message) {
  const { title, body, link } = message.title === null ? notice : message;
  const query = `?token=${unsubscribeToken(settings, message.userId)}`;
  const footer = translatorFor(message.language)('notices.mailFooter', {
    school: notice.schoolName,
    url: `${settings.publicUrl}/unsubscribe${query}`,
  });
  return {
    to: message.email,
    subject: title,
    text: [body, `${settings.publicUrl}${link ?? '/inbox'}`, `-- \n${footer}`].join('\n\n'),
    headers: {
      'List-Unsubscribe': { prepared: true, value: `<${settings.publicUrl}/api/unsubscribe${query}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

// Only a lasting refusal of the address or the message is final. A refused login is the server's trouble, and is retried.
const isHopeless = error => ['EENVELOPE', 'EMESSAGE'].includes(error.code) && !(error.responseCode < 500);

const sendEmails = (parts, notice, messages) =>
  Promise.all(
    messages.map(async message => {
      message.state = message.emailOptIn
        ? await parts.mailer.send(mailFor(parts, notice, message)).then(
            () => 'sent',
            error => (isHopeless(error) ? 'failed' : 'waiting'),
          )
        : null;
    }),
  );

// A batch's states are stored once it is over, so a crash repeats at most one batch.
export const CHANNEL_SENDERS = {
  push: { column: 'pushState', batchSize: 5000, send: sendPushes },
  email: { column: 'emailState', batchSize: 5, send: sendEmails, needsAddress: true },
};
