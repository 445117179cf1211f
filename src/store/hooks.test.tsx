import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {openTestWorkspace} from '../../test/support/testWorkspace';
import {saveTopic} from './commands/topics';
import {useWorkspaceQueries, WorkspaceStoreContext} from './hooks';

const Tabs = createBottomTabNavigator();

function TopicCountScreen({route}) {
  return <Text>{`${route.name}: ${useWorkspaceQueries().listTopicFindings().length}`}</Text>;
}

/** Mounts two tabs, focuses the second one, and then adds a topic. */
async function addTopicOnSecondTab() {
  const {store} = await openTestWorkspace();
  const navigation = createNavigationContainerRef();
  await render(
    <WorkspaceStoreContext value={store}>
      <NavigationContainer ref={navigation}>
        <Tabs.Navigator tabBar={() => null} screenOptions={{headerShown: false}}>
          <Tabs.Screen name="First" component={TopicCountScreen} />
          <Tabs.Screen name="Second" component={TopicCountScreen} />
        </Tabs.Navigator>
      </NavigationContainer>
    </WorkspaceStoreContext>,
  );
  await act(() => navigation.navigate('Second'));
  await act(() => saveTopic(store, {fields: {name: 'returns', partitions: 6}}));
  return navigation;
}

test('re-renders the focused screen after a commit', async () => {
  await addTopicOnSecondTab();

  expect(screen.getByText('Second: 1')).toBeOnTheScreen();
});

test('does not re-render a hidden screen after a commit', async () => {
  await addTopicOnSecondTab();

  expect(screen.getByText('First: 0', {includeHiddenElements: true})).toBeOnTheScreen();
});

test('re-renders a screen when it regains focus', async () => {
  const navigation = await addTopicOnSecondTab();

  await act(() => navigation.navigate('First'));

  expect(screen.getByText('First: 1')).toBeOnTheScreen();
});
