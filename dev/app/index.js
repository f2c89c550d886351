import { AppRegistry } from 'react-native';
import App from '../../mobile/App';
import settings from '../../mobile/app.json';
import { createRuntime } from '../../mobile/src/runtime';
import { createPushService } from '../../mobile/src/services/pushService';
import devSettings from './settings.json';
import TestLogins from './TestLogins';

const runtime = createRuntime({ serverUrl: devSettings.serverUrl, createPushService, SignInExtras: TestLogins });
const Pinnie = () => <App runtime={runtime} />;

AppRegistry.registerComponent(settings.name, () => Pinnie);
