import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CanMakeScreen } from '../screens/canMake/CanMakeScreen';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { RecipesScreen } from '../screens/recipes/RecipesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Recipes" component={RecipesScreen} />
      <Tab.Screen name="CanMake" component={CanMakeScreen} />
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
