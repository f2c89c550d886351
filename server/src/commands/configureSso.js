import { parseArgs } from 'node:util';
import { getRedirectUri, removeProvider, saveProvider } from '../features/sso/providers.js';
import { closeParts, makeParts } from '../parts.js';
import { migrate } from '../platform/migrate.js';
import { SetupError, readSettings, runCommand } from '../platform/settings.js';
import { transact } from '../platform/transaction.js';
import { parseDomains } from './domains.js';

/** Returns `{ schoolName, provider }`, where `provider` is null with `--remove`. */
function readArguments() {
  const { values } = parseArgs({
    options: {
      school: { type: 'string' },
      issuer: { type: 'string' },
      'client-id': { type: 'string' },
      domain: { type: 'string', multiple: true, default: [] },
      remove: { type: 'boolean', default: false },
    },
  });
  const { school: schoolName, issuer, 'client-id': clientId } = values;
  if (!schoolName) throw new SetupError("Pass --school with the school's name.");
  if (values.remove) return { schoolName, provider: null };

  // Read from the environment, because arguments are visible in the process list.
  const clientSecret = process.env.SSO_CLIENT_SECRET;
  const errors = [
    !issuer?.startsWith('https://') && "Pass --issuer with the provider's https issuer URL.",
    !clientId && 'Pass --client-id with the client ID that the provider assigned to Pinnie.',
    !clientSecret && "Set SSO_CLIENT_SECRET to that client's secret.",
  ].filter(Boolean);
  if (errors.length) throw new SetupError(errors.join('\n'));
  return { schoolName, provider: { issuer, clientId, clientSecret, domains: parseDomains(values.domain) } };
}

await runCommand(async () => {
  const { schoolName, provider } = readArguments();
  const settings = readSettings(process.env);
  await migrate(settings.databaseUrl);
  const parts = await makeParts(settings);
  await transact(parts, {}, ctx =>
    provider ? saveProvider(ctx, schoolName, provider) : removeProvider(ctx, schoolName),
  );
  await closeParts(parts);
  console.log(`Single sign-on is ${provider ? 'enabled' : 'disabled'} for ${schoolName}.`);
  if (provider) console.log(`Register this redirect URI with the provider: ${getRedirectUri(settings)}`);
});
