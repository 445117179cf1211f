import {screen} from '@testing-library/react-native';
import {buildEvidence, buildTopic} from '../../test/support/builders';
import {chooseImportFile} from '../../test/support/importActions';
import {
  enterText,
  failNextWrite,
  pressButton,
  pressTab,
  readStoredWorkspace,
  renderWorkspace,
  saveForm,
} from '../../test/support/renderApp';

async function importTopic() {
  const services = await chooseImportFile('name,partitions\ninvoices,6');
  await pressButton('Import 1 topic');
  await screen.findByText('Imported 1 topic');
  return services;
}

async function openImportHistory() {
  await pressTab('More');
  await pressButton('Import history');
}

describe('Undo in the toast', () => {
  test('removes an import', async () => {
    const services = await importTopic();

    await pressButton('Undo');

    await screen.findByText('Undone');
    expect(screen.queryByText('invoices')).not.toBeOnTheScreen();
    expect(await readStoredWorkspace(services)).toMatchObject({topics: [], imports: []});
  });

  test('restores a deleted topic with its evidence', async () => {
    const records = {topics: [buildTopic()], evidence: [buildEvidence()]};
    const services = await renderWorkspace(records, 'Topics');
    await pressButton(/^orders\.v1/);
    await pressButton('Delete');
    await pressButton('Delete topic');

    await pressButton('Undo');

    await screen.findByText('Undone');
    expect(await readStoredWorkspace(services)).toMatchObject(records);
  });

  test('succeeds on Retry after a failed write', async () => {
    const services = await importTopic();
    failNextWrite(services);
    await pressButton('Undo');

    await pressButton('Retry');

    await screen.findByText('Undone');
    expect((await readStoredWorkspace(services)).topics).toEqual([]);
  });
});

describe('Undo in Import history', () => {
  test('removes the latest import', async () => {
    await importTopic();
    await openImportHistory();

    await pressButton('Undo this import');

    expect(await screen.findByText('No imports yet')).toBeOnTheScreen();
  });

  test('is not offered after a later change', async () => {
    await importTopic();
    await pressButton(/^invoices/);
    await enterText('Owner', 'billing-team');
    await saveForm();

    await openImportHistory();

    await screen.findByText('1 imported');
    expect(screen.queryByRole('button', {name: 'Undo this import'})).not.toBeOnTheScreen();
  });
});
