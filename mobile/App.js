import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { RuntimeContext } from './src/api/RuntimeContext';
import Icon from './src/components/Icon';
import Launch from './src/components/Launch';
import PlatformShell from './src/components/PlatformShell';
import PromptHost from './src/components/PromptHost';
import RootNavigator from './src/navigation/RootNavigator';
import { paperTheme } from './src/theme/libraryThemes';

const paperSettings = { icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} /> };

const App = ({ runtime }) => {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    runtime.ready.then(() => setReady(true));
  }, [runtime]);

  if (!isReady) return <Launch />;
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <SafeAreaProvider>
          <PlatformShell>
            <PaperProvider theme={paperTheme} settings={paperSettings}>
              <StatusBar barStyle="light-content" />
              <RootNavigator />
              <PromptHost />
            </PaperProvider>
          </PlatformShell>
        </SafeAreaProvider>
      </Provider>
    </RuntimeContext>
  );
};

export default App;
