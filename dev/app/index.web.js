import { createRoot } from 'react-dom/client';
import App from '../../mobile/App';
import { createRuntime } from '../../mobile/src/runtime';
import { createPushService } from '../../mobile/src/services/pushService';
import '../../mobile/web/page.css';
import TestLogins from './TestLogins';

const runtime = createRuntime({ serverUrl: window.location.origin, createPushService, SignInExtras: TestLogins });
createRoot(document.getElementById('root')).render(<App runtime={runtime} />);
