import nodemailer from 'nodemailer';

/** A mailer has `send({ to, subject, text, headers })` and `close()`. Mail is plain text, so users' words stay text. */
export function createMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  const defaults = { pool: true, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };
  for (const [name, value] of Object.entries(defaults))
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });
  return {
    send: ({ to, ...message }) => transport.sendMail({ ...message, to: { address: to } }),
    close: () => transport.close(),
  };
}
