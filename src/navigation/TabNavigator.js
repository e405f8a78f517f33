import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { getTabRoutes } from './routes';
import { RouteStack } from './RouteStack';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false, lazy: true };

const renderTabBar = (props) => <TabBar {...props} />;

function TabStack({ route }) {
  return <RouteStack routes={getTabRoutes(route.name)} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tab.Navigator>
  );
}
