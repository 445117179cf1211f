import {screen} from '@testing-library/react-native';
import {enterText, pressButton, renderApp, renderWorkspace} from '../support/renderApp';

async function searchReference(searchText) {
  await renderApp();
  await pressButton('Reference');
  await enterText('Search plates', searchText);
}

test('check 12: a search for "rebalance" opens a matching plate of the 48 bundled ones', async () => {
  await searchReference('rebalance');

  await pressButton('Rebalance storms');

  expect(await screen.findByText('Rebalances · Plate 30 of 48')).toBeOnTheScreen();
});

test('opens Reference, grouped by category, from the More tab', async () => {
  await renderWorkspace({}, 'More');

  await pressButton('Reference');

  expect(await screen.findByRole('heading', {name: 'Partitions and keys'})).toBeOnTheScreen();
});

test('states the Kafka version', async () => {
  await searchReference('');

  expect(screen.getByText(/^Apache Kafka 4\.4/)).toBeOnTheScreen();
});

test('restores the list from the no-match state', async () => {
  await searchReference('rabbitmq');

  await pressButton('Show all plates');

  expect(await screen.findByRole('button', {name: 'Anatomy of a topic'})).toBeOnTheScreen();
});

test('opens a related plate', async () => {
  await searchReference('uneven');
  await pressButton('Uneven assignment');

  await pressButton('Idle consumers');

  expect(await screen.findByRole('heading', {name: 'Idle consumers'})).toBeOnTheScreen();
});

test('returns from a related plate to the plate that linked to it', async () => {
  await searchReference('uneven');
  await pressButton('Uneven assignment');
  await pressButton('Idle consumers');

  await pressButton('Back');

  expect(await screen.findByRole('heading', {name: 'Uneven assignment'})).toBeOnTheScreen();
});
