import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {ReviewScreen} from '../features/review/ReviewScreen';
import type {TabParamList} from '../navigation/routes';
import {createLazyScreen} from './createLazyScreen';
import {TabBar} from './TabBar';

const TopicsScreen = createLazyScreen(
  async () => (await import('../features/topics/TopicsScreen')).TopicsScreen,
);
const GroupsScreen = createLazyScreen(
  async () => (await import('../features/groups/GroupsScreen')).GroupsScreen,
);
const RecoveryScreen = createLazyScreen(
  async () => (await import('../features/recovery/RecoveryScreen')).RecoveryScreen,
);
const DecisionsScreen = createLazyScreen(
  async () => (await import('../features/decisions/DecisionsScreen')).DecisionsScreen,
);
const MoreScreen = createLazyScreen(
  async () => (await import('../features/settings/MoreScreen')).MoreScreen,
);

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    // With backBehavior="none", Back closes the workspace from every tab.
    <Tabs.Navigator backBehavior="none" tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Review" component={ReviewScreen} />
      <Tabs.Screen name="Topics" component={TopicsScreen} />
      <Tabs.Screen name="Groups" component={GroupsScreen} />
      <Tabs.Screen name="Recovery" component={RecoveryScreen} />
      <Tabs.Screen name="Decisions" component={DecisionsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
