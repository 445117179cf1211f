import {fireEvent, screen} from '@testing-library/react-native';
import {buildTopic} from '../../../test/support/builders';
import {allowConsoleError} from '../../../test/support/consoleErrors';
import {
  chooseImportFile,
  openImportScreen,
  PASTE_FIELD_LABEL,
  pasteImportText,
} from '../../../test/support/importActions';
import {buildPlacedRecords} from '../../../test/support/reassignmentWorkspace';
import {
  enterText,
  failNextWrite,
  pressButton,
  pressTab,
  readStoredWorkspace,
  renderWorkspace,
} from '../../../test/support/renderApp';

const TOPICS_CSV = 'name,partitions\nreturns,6';

describe('start', () => {
  test('shows the expected columns', async () => {
    await openImportScreen();

    expect(await screen.findByText(/^name, partitions, replication_factor/)).toBeVisible();
  });

  test('shows tool commands as selectable text', async () => {
    await openImportScreen();

    await pressTab('rpk topics');

    expect(await screen.findByText('rpk topic list')).toHaveProp('selectable', true);
  });

  test('keeps the source step when the file picker is cancelled', async () => {
    await openImportScreen();

    await pressButton('Choose file');

    expect(screen.getByLabelText(PASTE_FIELD_LABEL)).toBeVisible();
  });

  test('asks before closing discards pasted text', async () => {
    await openImportScreen();
    await enterText(PASTE_FIELD_LABEL, TOPICS_CSV);

    await pressButton('Close');

    expect(
      await screen.findByText('The text that you pasted has not been imported.'),
    ).toBeOnTheScreen();
  });

  test('asks before a file replaces pasted text', async () => {
    await openImportScreen();
    await enterText(PASTE_FIELD_LABEL, TOPICS_CSV);

    await pressButton('Choose file');

    expect(await screen.findByText('Discard the pasted text?')).toBeOnTheScreen();
  });

  test('keeps pasted text that could not be read', async () => {
    await pasteImportText('Is the cluster up?');

    await pressButton('Edit text');

    expect(screen.getByLabelText(PASTE_FIELD_LABEL)).toHaveDisplayValue('Is the cluster up?');
  });
});

describe('refusal', () => {
  test.each([
    ['invalid JSON', '{"topics": ['],
    ['invalid UTF-8', Buffer.from('name,partitions,owner\na,1,équipe', 'latin1')],
  ])('shows "Could not read file" for %s', async (_fault, content) => {
    await chooseImportFile(content);

    expect(await screen.findByRole('heading', {name: 'Could not read file'})).toBeVisible();
  });

  test('gives the size of a file above the limit', async () => {
    await chooseImportFile(Buffer.from('orders,600\n'.repeat(1_000_000)));

    expect(await screen.findByText(/It has 11 MB, and the limit is 10 MB/)).toBeVisible();
  });

  test('suggests a remedy when the picker cannot load the file', async () => {
    const services = await openImportScreen();
    allowConsoleError(/Reading the import source failed/);
    jest.spyOn(services.filePickerService, 'pickFile').mockRejectedValueOnce(new Error('ENOENT'));

    await pressButton('Choose file');

    expect(await screen.findByText(/download it to this phone/)).toBeVisible();
  });
});

describe('saving', () => {
  test.each([
    ['Topics', TOPICS_CSV],
    ['Groups', 'group_id,topic\nbilling,returns'],
  ])('opens %s after the import', async (tabName, content) => {
    await chooseImportFile(content);

    await pressButton(/^Import 1/);

    expect(await screen.findByRole('tab', {name: tabName, selected: true})).toBeVisible();
  });

  test('returns to Cluster when it asked for the import', async () => {
    const records = buildPlacedRecords([null], {orders: {replicas: [[1]]}});
    const services = await renderWorkspace(records, 'More');
    await pressButton('Cluster');
    services.filePickerService.enqueueFile('input.csv', TOPICS_CSV);
    await pressButton('Import');
    await pressButton('Choose file');

    await pressButton('Import 1 topic');

    await screen.findByText('Imported 1 topic');
    expect(await screen.findByRole('heading', {name: 'Cluster'})).toBeVisible();
  });

  test('clears a search that would hide the imported rows', async () => {
    const services = await renderWorkspace({topics: [buildTopic()]}, 'Topics');
    await enterText('Search topics', 'orders');
    services.filePickerService.enqueueFile('input.csv', TOPICS_CSV);
    await pressButton('Import');
    await pressButton('Choose file');

    await pressButton('Import 1 topic');

    await screen.findByText('Imported 1 topic');
    expect(screen.getByLabelText('Search topics')).toHaveDisplayValue('');
  });

  test('updates the preview instead of saving when Undo has changed the workspace', async () => {
    const services = await chooseImportFile(TOPICS_CSV, {topics: [buildTopic()]});
    await pressButton('Import 1 topic');
    await screen.findByText('Imported 1 topic');
    services.filePickerService.enqueueFile('input.csv', 'name,partitions\nreturns,12');
    await pressButton('Import');
    await pressButton('Choose file');
    await screen.findByText(/^Updates 1 topic/);
    await pressButton('Undo');
    await screen.findByText('Undone');

    await pressButton('Import 1 topic');

    expect(await screen.findByText(/^Adds 1 topic/)).toBeVisible();
    expect((await readStoredWorkspace(services)).topics).toEqual([buildTopic()]);
  });

  test('imports once on a double tap', async () => {
    const services = await chooseImportFile(TOPICS_CSV);
    const button = await screen.findByRole('button', {name: 'Import 1 topic'});
    const {executeBatch} = services.databaseService;
    let resumeWrite;
    const writeDelay = new Promise(resolve => (resumeWrite = resolve));
    jest
      .spyOn(services.databaseService, 'executeBatch')
      .mockImplementationOnce(statements => writeDelay.then(() => executeBatch(statements)));

    await fireEvent.press(button);
    await fireEvent.press(button);
    resumeWrite();

    await screen.findByText('Imported 1 topic');
    expect((await readStoredWorkspace(services)).imports).toHaveLength(1);
  });

  test('imports on Retry after a failed save', async () => {
    const services = await pasteImportText(TOPICS_CSV);
    failNextWrite(services);
    await pressButton('Import 1 topic');

    await pressButton('Retry');

    await screen.findByText('Imported 1 topic');
    expect((await readStoredWorkspace(services)).topics).toMatchObject([{name: 'returns'}]);
  });
});

test('opens Import from an empty import history', async () => {
  await renderWorkspace({}, 'More');
  await pressButton('Import history');
  await screen.findByText('No imports yet');

  await pressButton('Import');

  expect(await screen.findByRole('button', {name: 'Choose file'})).toBeVisible();
});
