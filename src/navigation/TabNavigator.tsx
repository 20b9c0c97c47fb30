import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { VaultScreen } from '../screens/documents/VaultScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SeaServiceScreen } from '../screens/seaService/SeaServiceScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParams } from './routeParams';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Vault" component={VaultScreen} />
      <Tabs.Screen name="SeaService" component={SeaServiceScreen} />
      <Tabs.Screen name="Assistant" component={AssistantScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
