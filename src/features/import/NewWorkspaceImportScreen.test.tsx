import {screen} from '@testing-library/react-native';
import {buildTopic, buildWorkspaceData, TEST_TIMESTAMP} from '../../../test/support/builders';
import {
  createServicesWithWorkspace,
  failNextWrite,
  pressButton,
  readStoredWorkspace,
  renderApp,
} from '../../../test/support/renderApp';
import {serializeWorkspace} from '../../exporters/workspaceJson';

const WORKSPACE_JSON = serializeWorkspace(
  buildWorkspaceData({topics: [buildTopic()]}),
  TEST_TIMESTAMP,
);

async function chooseFile(content, existingServices?) {
  const services = await renderApp(existingServices);
  services.filePickerService.enqueueFile('file.txt', content);
  await pressButton(/^Import/);
  await pressButton('Choose file');
  return services;
}

test('creates a workspace from a topics CSV', async () => {
  const services = await chooseFile('name,partitions\norders.v1,6\n');

  await pressButton('Import 1 topic');
  await screen.findByRole('heading', {name: 'Review'});

  expect((await readStoredWorkspace(services)).topics).toMatchObject([{name: 'orders.v1'}]);
});

test('states that a workspace that is already stored is added as a copy', async () => {
  await chooseFile(WORKSPACE_JSON, await createServicesWithWorkspace());

  expect(await screen.findByText('This adds a second copy')).toBeOnTheScreen();
});

test('restores a workspace on Retry after a full disk', async () => {
  const services = await chooseFile(WORKSPACE_JSON);
  failNextWrite(services);
  await pressButton('Add workspace');

  await pressButton('Retry');
  await screen.findByRole('heading', {name: 'Review'});

  expect((await readStoredWorkspace(services)).topics).toEqual([buildTopic()]);
});

test.each([
  ['a truncated file', WORKSPACE_JSON.slice(0, -20), /damaged or cut short/],
  [
    'a newer version',
    WORKSPACE_JSON.replace('"schemaVersion":2', '"schemaVersion":3'),
    /Update the app to open this file/,
  ],
])('refuses %s', async (_description, content, expectedMessage) => {
  await chooseFile(content);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('opens the file picker from "Change file"', async () => {
  const services = await chooseFile('name,partitions\norders.v1,6\n');
  services.filePickerService.enqueueFile('other.csv', 'name,partitions\na,1\nb,2\n');

  await pressButton('Change file');

  expect(await screen.findByRole('button', {name: 'Import 2 topics'})).toBeOnTheScreen();
});

test('removes the Retry button of a failed import when the file changes', async () => {
  failNextWrite(await chooseFile('name,partitions\norders.v1,6\n'));
  await pressButton('Import 1 topic');
  await screen.findByRole('button', {name: 'Retry'});

  await pressButton('Change file');

  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});
