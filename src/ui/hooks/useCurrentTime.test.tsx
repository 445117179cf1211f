import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/support/fakeServices';
import {ServicesContext} from '../../services/ServicesContext';
import {Text} from '../controls/Text';
import {useCurrentTime} from './useCurrentTime';

const LATER_TIME = '2030-05-01T03:00:00.000Z';

const Stack = createNativeStackNavigator();

function TimeScreen() {
  return <Text>{useCurrentTime().toISOString()}</Text>;
}

function BlankScreen() {
  return null;
}

async function renderTimeScreen() {
  const services = await createFakeServices();
  const navigationRef = createNavigationContainerRef();
  jest.useFakeTimers();
  await render(
    <ServicesContext value={services}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Time" component={TimeScreen} />
          <Stack.Screen name="Blank" component={BlankScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  return {clock: services.clock, navigationRef};
}

afterEach(() => jest.useRealTimers());

test('follows the clock within 30 s while its screen is focused', async () => {
  const {clock} = await renderTimeScreen();
  clock.setCurrentTime(new Date(LATER_TIME));

  await act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByText(LATER_TIME)).toBeVisible();
});

test('catches up with the clock when its screen regains the focus', async () => {
  const {clock, navigationRef} = await renderTimeScreen();
  await act(() => navigationRef.navigate('Blank'));
  clock.setCurrentTime(new Date(LATER_TIME));

  await act(() => navigationRef.goBack());

  expect(screen.getByText(LATER_TIME)).toBeVisible();
});
