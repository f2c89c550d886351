import { createRoot } from 'react-dom/client';
import { registerSW } from 'virtual:pwa-register';
import App from './App';
import { offerUpdate } from './src/components/prompts';
import { createRuntime } from './src/runtime';
import { createPushService } from './src/services/pushService';
import './web/page.css';

const UPDATE_CHECK_MS = 30 * 60_000;

const runtime = createRuntime({ serverUrl: window.location.origin, createPushService });
createRoot(document.getElementById('root')).render(<App runtime={runtime} />);

const installUpdate = registerSW({
  onNeedRefresh: () => offerUpdate(() => installUpdate(true)),
  // A check that fails for want of a network is simply made again later.
  onRegisteredSW: (_url, registration) => setInterval(() => registration?.update().catch(() => {}), UPDATE_CHECK_MS),
});
