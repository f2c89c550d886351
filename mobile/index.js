import { AppRegistry } from 'react-native';
import App from './App';
import settings from './app.json';
import { createRuntime } from './src/runtime';
import { createPushService } from './src/services/pushService';

const runtime = createRuntime({ serverUrl: settings.serverUrl, createPushService });
const Pinnie = () => <App runtime={runtime} />;

AppRegistry.registerComponent(settings.name, () => Pinnie);
