import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ScreenHost from './ScreenHost';

const { Navigator, Screen } = createNativeStackNavigator();

const ScreenStack = ({ map, first }) => {
  const hostOf = ({ route, children }) => (
    <ScreenHost
      screen={map.screens.find(({ name }) => name === route.name)}
      route={route}
      hasTabs={map.tabs.length > 0}
    >
      {children}
    </ScreenHost>
  );
  return (
    <Navigator initialRouteName={first} screenOptions={{ headerShown: false }} screenLayout={hostOf}>
      {map.screens.map(({ name, component }) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  );
};

export default ScreenStack;
