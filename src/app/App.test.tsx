import {screen} from '@testing-library/react-native';
import {buildGroup, buildTopic} from '../../test/support/builders';
import {allowConsoleError} from '../../test/support/consoleErrors';
import {
  createServicesWithWorkspace,
  pressButton,
  pressTab,
  renderApp,
} from '../../test/support/renderApp';

function failNextRead(services) {
  allowConsoleError(/disk I\/O error/);
  jest
    .spyOn(services.databaseService, 'execute')
    .mockRejectedValueOnce(new Error('disk I/O error'));
}

test('writes nothing when the database cannot be opened', async () => {
  const services = await createServicesWithWorkspace();
  const executeBatch = jest.spyOn(services.databaseService, 'executeBatch');
  failNextRead(services);

  await renderApp(services);
  await screen.findByText('Could not open your data');

  expect(executeBatch).not.toHaveBeenCalled();
});

test('lists the workspaces after a retry of a failed start', async () => {
  const services = await createServicesWithWorkspace();
  failNextRead(services);
  await renderApp(services);

  await pressButton('Try again');

  expect(await screen.findByRole('button', {name: 'Open Peak season'})).toBeOnTheScreen();
});

test('opens a workspace after a retry of a failed load', async () => {
  const services = await renderApp(await createServicesWithWorkspace());
  await screen.findByText('Peak season');
  failNextRead(services);
  await pressButton('Open Peak season');

  await pressButton('Try again');

  expect(await screen.findByRole('heading', {name: 'Review'})).toBeOnTheScreen();
});

test('asks for an update when the database has a newer schema version', async () => {
  allowConsoleError(/NewerSchemaError/);
  const services = await createServicesWithWorkspace();
  await services.databaseService.executeBatch([{sql: 'PRAGMA user_version = 999'}]);

  await renderApp(services);

  expect(await screen.findByRole('heading', {name: 'Update the app'})).toBeOnTheScreen();
});

test('recovers from an error during rendering', async () => {
  allowConsoleError(/clock unavailable/);
  const services = await createServicesWithWorkspace();
  const getCurrentTime = jest.spyOn(services.clock, 'getCurrentTime').mockImplementation(() => {
    throw new Error('clock unavailable');
  });
  await renderApp(services);
  await screen.findByText('Something went wrong');
  getCurrentTime.mockRestore();

  await pressButton('Back to workspaces');

  expect(await screen.findByRole('button', {name: 'Open Peak season'})).toBeOnTheScreen();
});

describe('a workspace with one corrupt record', () => {
  beforeEach(async () => {
    const services = await createServicesWithWorkspace({
      topics: [buildTopic()],
      groups: [buildGroup()],
    });
    await services.databaseService.executeBatch([
      {sql: "UPDATE records SET json = '{' WHERE row_id = 'group-1'"},
    ]);
    await renderApp(services);
    await pressButton('Open Peak season');
  });

  test('states the number of unreadable records', async () => {
    expect(await screen.findByText('1 record cannot be read')).toBeOnTheScreen();
  });

  test('opens Export for the readable records', async () => {
    await pressButton('Export readable records');

    expect(await screen.findByRole('heading', {name: 'Export'})).toBeOnTheScreen();
  });

  test('continues in a copy with the readable records', async () => {
    await pressButton('Continue in a copy');
    await pressTab('Topics');

    expect(await screen.findByRole('button', {name: /^orders\.v1,/})).toBeOnTheScreen();
  });
});
