import { parseArgs } from 'node:util';
import { isTimeZone } from '@pinnie/rules/time';
import { emailAddress, line } from '@pinnie/rules/validation';
import { createSchool } from '../features/schools/createSchool.js';
import { closeParts, makeParts } from '../parts.js';
import { migrate } from '../platform/migrate.js';
import { SetupError, readSettings, runCommand } from '../platform/settings.js';
import { transact } from '../platform/transaction.js';
import { parseDomains } from './domains.js';

function readArguments() {
  const { name, timezone, admin, domain, open } = parseArgs({
    options: {
      name: { type: 'string' },
      timezone: { type: 'string' },
      admin: { type: 'string' },
      domain: { type: 'string', multiple: true, default: [] },
      open: { type: 'boolean', default: false },
    },
  }).values;
  const domains = parseDomains(domain);
  const faults = [
    !line(100).required().isValidSync(name) && "Give --name, the school's name, of at most 100 characters.",
    !isTimeZone(timezone) && 'Give --timezone, a zone such as America/New_York.',
    !emailAddress().required().isValidSync(admin) && "Give --admin, the first admin's email address.",
    open === domains.length > 0 && 'Give either --domain, once for each email domain, or --open for any address.',
  ].filter(Boolean);
  if (faults.length) throw new SetupError(faults.join('\n'));
  return { name: line(100).cast(name), timezone, domains, isOpen: open, adminEmail: emailAddress().cast(admin) };
}

await runCommand(async () => {
  const school = readArguments();
  const settings = readSettings(process.env);
  await migrate(settings.databaseUrl);
  const parts = await makeParts(settings);
  const { code } = await transact(parts, {}, ctx => createSchool(ctx, school));
  await closeParts(parts);
  console.log(`Created ${school.name}.`);
  console.log(`Within 7 days, ${school.adminEmail} sets a password under "Forgot password" with this code: ${code}`);
});
