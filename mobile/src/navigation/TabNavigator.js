import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLayout } from '../theme/useLayout';
import Rail from './Rail';
import ScreenStack from './ScreenStack';
import TabBar from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

const TabNavigator = ({ map }) => {
  const { isWide } = useLayout();
  const drawBar = props => (isWide ? <Rail map={map} {...props} /> : <TabBar map={map} {...props} />);
  return (
    <Navigator
      backBehavior="fullHistory"
      tabBar={drawBar}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {map.tabs.map(({ key, root }) => (
        <Screen key={key} name={key}>
          {() => <ScreenStack map={map} first={root.name} />}
        </Screen>
      ))}
    </Navigator>
  );
};

export default TabNavigator;
