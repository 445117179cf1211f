import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {DecisionsScreen} from '../features/decisions/log/DecisionsScreen';
import {GroupsScreen} from '../features/groups/GroupsScreen';
import {RecoveryScreen} from '../features/recovery/RecoveryScreen';
import {ReviewScreen} from '../features/review/ReviewScreen';
import {MoreScreen} from '../features/settings/MoreScreen';
import {TopicsScreen} from '../features/topics/TopicsScreen';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    // With backBehavior="none", Back closes the workspace from every tab.
    <Tabs.Navigator backBehavior="none" tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Review" getComponent={() => ReviewScreen} />
      <Tabs.Screen name="Topics" getComponent={() => TopicsScreen} />
      <Tabs.Screen name="Groups" getComponent={() => GroupsScreen} />
      <Tabs.Screen name="Recovery" getComponent={() => RecoveryScreen} />
      <Tabs.Screen name="Decisions" getComponent={() => DecisionsScreen} />
      <Tabs.Screen name="More" getComponent={() => MoreScreen} />
    </Tabs.Navigator>
  );
}
