import {act, screen} from '@testing-library/react-native';
import {buildTopic} from '../support/builders';
import {openImportScreen, PASTE_FIELD_LABEL} from '../support/importActions';
import {readSample} from '../support/kafkaSamples';
import {
  enterText,
  pressButton,
  readStoredWorkspace,
  renderApp,
  renderWorkspace,
} from '../support/renderApp';

const TOPICS_CSV = 'name,partitions\ninvoices,6';
const SNAPSHOTS = readSample('groups-describe-two-snapshots.txt').split(/^(?=ops@admin)/m);

async function pasteText(services, text) {
  await services.clipboardService.writeText(text);
  await pressButton('Paste');
}

function sendTopicsFile(services) {
  return act(() => services.receivedFileService.sendFile('topics.csv', TOPICS_CSV));
}

describe('Paste', () => {
  test('reads the clipboard once, and keeps its text out of the field', async () => {
    const services = await openImportScreen();
    const readText = jest.spyOn(services.clipboardService, 'readText');

    await pasteText(services, TOPICS_CSV);
    await pressButton('Start over');

    expect(await screen.findByLabelText(PASTE_FIELD_LABEL)).toHaveDisplayValue('');
    expect(readText).toHaveBeenCalledTimes(1);
  });

  test('says when the clipboard has no text', async () => {
    await pasteText(await openImportScreen(), '');

    expect(await screen.findByText(/The clipboard has no text/)).toBeVisible();
  });

  test('saves a clean snapshot two taps from Recovery, and offers Undo', async () => {
    const services = await renderApp();
    await pressButton('Paste Kafka output');
    await pasteText(services, SNAPSHOTS[0]);

    await pressButton('Paste a second snapshot');
    await pasteText(services, SNAPSHOTS[1]);

    await screen.findByRole('button', {name: 'Undo'});
    expect((await readStoredWorkspace(services)).imports).toHaveLength(2);
  });

  test('saves the snapshot of a rebalancing group, and shows the warning beside Undo', async () => {
    const services = await renderApp();
    await pressButton('Paste Kafka output');
    await pasteText(services, SNAPSHOTS[0]);

    await pressButton('Paste a second snapshot');
    await pasteText(
      services,
      SNAPSHOTS[1].replace(/^GROUP/m, "Warning: Consumer group 'dispatch' is rebalancing.\nGROUP"),
    );

    await screen.findByRole('button', {name: 'Undo'});
    expect(screen.getByText(/^The group is rebalancing/)).toBeOnTheScreen();
  });
});

describe('a received file', () => {
  test('is previewed, then imported into the chosen workspace', async () => {
    const services = await renderWorkspace();
    await sendTopicsFile(services);

    await pressButton('Peak season');
    await pressButton('Import 1 topic');

    await screen.findByText('Imported 1 topic');
    expect(await readStoredWorkspace(services)).toMatchObject({
      workspace: {name: 'Peak season'},
      imports: [{fileName: 'topics.csv'}],
    });
  });

  test('asks before it discards an unsaved edit', async () => {
    const services = await renderWorkspace({topics: [buildTopic()]}, 'Topics');
    await pressButton(/^orders\.v1/);
    await enterText('Owner', 'search-team');
    await sendTopicsFile(services);

    await pressButton('New workspace');
    await pressButton('Discard');

    expect(await screen.findByText('1 ready')).toBeVisible();
  });
});
