import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

const PlatformShell = ({ children }) => (
  <GestureHandlerRootView style={styles.shell}>
    <KeyboardProvider>{children}</KeyboardProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({ shell: { flex: 1 } });

export default PlatformShell;
