import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { APP_NAME } from '../../brand/labels';
import { AccountScreen } from '../screens/AccountScreen';
import { FavoritesScreen } from '../screens/FavoritesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MapScreen } from '../screens/MapScreen';
import type { TabParams } from '../types/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ title: APP_NAME, headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      {/* Frozen, so that typing in Home's search does not recluster the markers. */}
      <Tabs.Screen name="Map" component={MapScreen} options={{ freezeOnBlur: true }} />
      <Tabs.Screen name="Favorites" component={FavoritesScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
