const REQUIRED = {
  DATABASE_URL: "PostgreSQL's address, such as postgres://pinnie@db.example.edu/pinnie",
  TOKEN_SECRET: 'a random secret of at least 32 characters',
  PUBLIC_URL: 'the address at which people open Pinnie, such as https://pinnie.example.edu',
  SMTP_URL: "the mail server's address, such as smtps://user:password@mail.example.edu",
  MAIL_FROM: 'the sender of its mail, such as "Pinnie <rec@example.edu>"',
};

const IS_USABLE = {
  TOKEN_SECRET: value => value.length >= 32,
  PUBLIC_URL: value => URL.canParse(value) && /^https?:\/\//.test(value),
  SMTP_URL: value => URL.canParse(value) && /^smtps?:\/\//.test(value),
};

/** A fault in how the server was started, which the operator can mend from its message alone. */
export class SetupError extends Error {}

export function readSettings(env) {
  const faults = Object.entries(REQUIRED)
    .filter(([name]) => !env[name] || IS_USABLE[name]?.(env[name]) === false)
    .map(([name, meaning]) => `Set ${name} to ${meaning}.`);
  const port = Number(env.PORT || 3000);
  if (!Number.isInteger(port) || port < 0 || port > 65535) faults.push('Set PORT to a number up to 65535.');
  if (faults.length) throw new SetupError(faults.join('\n'));

  return {
    databaseUrl: env.DATABASE_URL,
    tokenSecret: env.TOKEN_SECRET,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    port,
    host: env.HOST || '0.0.0.0',
    trustedProxies: env.TRUSTED_PROXIES || false,
    logLevel: env.LOG_LEVEL || 'info',
  };
}

/** Runs a command, and reports a fault in its set-up without a stack trace. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError || error.code?.startsWith('ERR_PARSE_ARGS') ? error.message : error);
    process.exit(1);
  }
}
