import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

test('check 1: a fresh install shows the empty state', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', {name: 'No workspaces yet'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import'})).toBeOnTheScreen();
});

test('check 1: a fresh install makes no network request', async () => {
  const networkApi = jest.fn();
  Object.assign(globalThis, {fetch: networkApi, XMLHttpRequest: networkApi, WebSocket: networkApi});

  await renderApp();
  await screen.findByRole('heading', {name: 'No workspaces yet'});

  expect(networkApi).not.toHaveBeenCalled();
});
