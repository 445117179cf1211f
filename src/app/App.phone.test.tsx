import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo, DeviceEventEmitter} from 'react-native';
import {buildGroup, buildTopic} from '../../test/support/builders';
import {
  createServicesWithWorkspace,
  enterText,
  pressButton,
  renderApp,
  renderWorkspace,
} from '../../test/support/renderApp';

/** Delivers both presses before React renders, as a busy JavaScript thread does. */
async function pressButtonTwice(name) {
  const {onClick} = (await screen.findByRole('button', {name})).props;
  await act(() => {
    onClick({});
    onClick({});
  });
}

function showKeyboard(screenY) {
  return act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {screenY}}));
}

describe('screen readers', () => {
  test('cannot reach the screen behind a sheet', async () => {
    await renderApp(await createServicesWithWorkspace());

    await pressButton('Actions for Peak season');

    expect(screen.queryByRole('button', {name: 'Open Peak season'})).toBeNull();
  });

  test('reach the screen again after the sheet closes', async () => {
    await renderApp(await createServicesWithWorkspace());
    await pressButton('Actions for Peak season');

    await pressButton('Close Peak season');

    expect(screen.getByRole('button', {name: 'Open Peak season'})).toBeOnTheScreen();
  });

  test('announce a field error', async () => {
    await renderWorkspace({topics: [buildTopic({name: 'orders'})]}, 'Topics');
    await pressButton(/^orders,/);

    await enterText('Partitions', '0');

    const errorMessage = (await screen.findByRole('alert')).props.children;
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(errorMessage);
  });
});

// The mock safe-area frame is 640 points high and has no insets.
describe('keyboard', () => {
  test('limits a dialog to the space above it', async () => {
    await renderApp();
    await pressButton('Create');

    await showKeyboard(300);

    expect(screen.getByLabelText('New workspace')).toHaveStyle({maxHeight: 268});
  });

  test('pads the list of a picker sheet by the covered height', async () => {
    await renderWorkspace(
      {topics: [buildTopic()], groups: [buildGroup({groupId: 'billing'})]},
      'Groups',
    );
    await pressButton(/^billing,/);
    await pressButton('Choose topic');

    await showKeyboard(300);

    expect(screen.getByLabelText('Choose a topic')).toHaveStyle({paddingBottom: 340});
  });
});

test('closes one screen for a double tap on Back', async () => {
  await renderWorkspace({topics: [buildTopic()]}, 'More');
  await pressButton('Import history');
  await screen.findByRole('heading', {name: 'Import history'});

  await pressButtonTwice('Back');

  expect(screen.getByRole('tab', {name: 'More'})).toBeSelected();
});
