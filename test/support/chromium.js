import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first, because it opens each context without a browser window and so is faster.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const found = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions = () => ({
  executablePath: findChromium(),
  // Nothing but this machine is ever looked up.
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
});

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1440, height: 900 };
