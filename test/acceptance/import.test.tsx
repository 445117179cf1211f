import {screen} from '@testing-library/react-native';
import {chooseImportFile} from '../support/importActions';
import {formatGroupDescription} from '../support/importText';
import {readSample} from '../support/kafkaSamples';
import {
  enterText,
  failNextWrite,
  pressButton,
  pressTab,
  readStoredWorkspace,
  renderApp,
} from '../support/renderApp';

describe('check 2: a topics CSV with 3 valid rows and 1 invalid row', () => {
  const TOPICS_CSV = [
    'name,partitions,replication_factor,peak_mbps,retention_hours,owner',
    'orders.v1,6,3,50,168,payments-team',
    'invoices.v2,8,3,6,168,billing-team',
    'card.events,8,3,18,72,risk-team',
    'refunds.v1,abc,3,4,168,payments-team',
  ].join('\n');

  test('previews 1 row error', async () => {
    await chooseImportFile(TOPICS_CSV);

    expect(await screen.findByText('1 error')).toBeVisible();
    expect(screen.getByText('Partitions must be a whole number, 1 or more.')).toBeVisible();
  });

  test('saves 3 topics and an import record', async () => {
    const services = await chooseImportFile(TOPICS_CSV);

    await pressButton('Import 3 topics');

    await screen.findByText('Imported 3 topics');
    const {topics, imports} = await readStoredWorkspace(services);
    expect(topics).toHaveLength(3);
    expect(imports).toMatchObject([{kind: 'topicsCsv', rowsOk: 3, rowsFailed: 1}]);
  });

  test('lists the row counts in the import history', async () => {
    await chooseImportFile(TOPICS_CSV);
    await pressButton('Import 3 topics');

    await pressTab('More');
    await pressButton('Import history');

    expect(await screen.findByText('3 imported')).toBeVisible();
    expect(screen.getByText('1 error')).toBeVisible();
  });
});

describe('incident flow', () => {
  async function previewOutput(text) {
    const services = await renderApp();
    await pressButton('Paste Kafka output');
    await enterText('Kafka output', text);
    await pressButton('Preview');
    return services;
  }

  test('goes from a fresh install through two pasted snapshots to a drain time', async () => {
    await previewOutput(readSample('groups-describe-two-snapshots.txt'));

    await pressButton('Estimate recovery');

    // 1,560,710 messages ÷ (900 − 600.5) msgs/s.
    expect((await screen.findAllByText(/86\.9/))[0]).toBeVisible();
  });

  test('opens Recovery on the group with the most lag', async () => {
    await previewOutput(
      formatGroupDescription([
        {groupId: 'audit', lag: 10},
        {groupId: 'billing', lag: 9_000},
        {groupId: 'catalog', lag: 500},
      ]),
    );

    await pressButton('Estimate recovery');

    expect(await screen.findByRole('tab', {name: 'Recovery', selected: true})).toBeVisible();
    expect(await screen.findByText('billing')).toBeVisible();
  });

  test('creates no workspace when the save fails', async () => {
    const services = await previewOutput(formatGroupDescription([{}]));
    failNextWrite(services);

    await pressButton('Estimate recovery');

    await screen.findByText('Could not import');
    expect(await services.databaseService.execute({sql: 'SELECT * FROM workspaces'})).toEqual([]);
  });
});
