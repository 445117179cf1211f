import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/support/fakeServices';
import {ServicesContext} from '../../services/ServicesContext';
import {Text} from '../controls/Text';
import {useCurrentTime} from './useCurrentTime';

const Stack = createNativeStackNavigator();

function TimeScreen() {
  return <Text>{useCurrentTime().toISOString()}</Text>;
}

function BlankScreen() {
  return null;
}

test('catches up with the clock when its screen regains the focus', async () => {
  const services = await createFakeServices();
  const navigationRef = createNavigationContainerRef();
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
  await act(() => navigationRef.navigate('Blank'));
  services.clock.setCurrentTime(new Date('2030-05-01T03:00:00.000Z'));

  await act(() => navigationRef.goBack());

  expect(screen.getByText('2030-05-01T03:00:00.000Z')).toBeVisible();
});
