import {screen} from '@testing-library/react-native';
import {chooseImportFile} from '../support/importActions';
import {pressButton, pressTab, readStoredWorkspace} from '../support/renderApp';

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
