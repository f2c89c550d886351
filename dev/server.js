import { makeParts } from '../server/src/parts.js';
import { createLive, createSocketPushSender } from '../server/src/platform/live.js';
import { readSettings } from '../server/src/platform/settings.js';
import { serve, stopOnSignal } from '../server/src/serve.js';
import { createLocalOidcClient } from './standIns/localOidcClient.js';
import { createLocalPush } from './standIns/localPush.js';

const settings = readSettings(process.env);
const live = createLive(settings.databaseUrl);

// A browser is another process, so what the local push fires here is passed on over the socket.
const pushSender = createLocalPush({ relay: createSocketPushSender(live) });

const { stop } = await serve(await makeParts(settings, { live, pushSender, oidc: createLocalOidcClient() }));
stopOnSignal(stop);
