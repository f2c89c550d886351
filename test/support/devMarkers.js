import { readFileSync } from 'node:fs';

// String literals survive minification, so a bundle that includes one of these modules contains its marker.
const MARKER_BY_DEV_FILE = {
  'dev/demo/logins.js': 'larkfield.example',
  'dev/app/TestLogins.js': 'Test logins',
  'dev/standIns/localPush.js': 'Push is down',
  'dev/standIns/memoryServer/index.js': 'Injected failure',
};

/** Returns the dev-only modules that `bundleSource` includes. */
export function findBundledDevFiles(bundleSource) {
  return Object.entries(MARKER_BY_DEV_FILE).flatMap(([filePath, marker]) => {
    const fileSource = readFileSync(new URL(`../../${filePath}`, import.meta.url), 'utf8');
    if (!fileSource.includes(marker)) throw new Error(`${filePath} does not contain its marker "${marker}"`);
    return bundleSource.includes(marker) ? [filePath] : [];
  });
}
