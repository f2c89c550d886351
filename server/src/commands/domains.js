import { SetupError } from '../platform/settings.js';

const DOMAIN_PATTERN = /^[a-z0-9-]+(\.[a-z0-9-]+)+$/;

/** Normalizes the values of a repeated `--domain` option, or throws if one is not a domain name. */
export function parseDomains(values) {
  const domains = values.map(value => value.toLowerCase().replace(/^@/, ''));
  const invalidDomain = domains.find(domain => !DOMAIN_PATTERN.test(domain));
  if (invalidDomain !== undefined)
    throw new SetupError(`--domain must be a domain name such as example.edu; got "${invalidDomain}".`);
  return domains;
}
