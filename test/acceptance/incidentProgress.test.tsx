import {screen} from '@testing-library/react-native';
import {openIncidentWorkspace} from '../support/incidentActions';
import {formatSnapshotAt} from '../support/mergeSnapshotText';
import {enterText, pressButton, pressByRole, pressTab, renderApp} from '../support/renderApp';

const PARTITION = {lag: 1_200_000, produceRate: 50, consumeRate: 250};
const PARTITIONS = [PARTITION, PARTITION];

async function renderOpenIncident() {
  const workspace = await openIncidentWorkspace();
  await workspace.importAt(
    60,
    [0, 60].map(seconds => formatSnapshotAt(seconds, PARTITIONS)).join('\n'),
  );
  workspace.setTime(600);
  return renderApp(workspace.services);
}

test('continues an incident from the Workspaces screen, and shares its timeline with a note', async () => {
  const {clipboardService, shareService} = await renderOpenIncident();
  const shareFiles = jest.spyOn(shareService, 'shareFiles');
  await clipboardService.writeText(formatSnapshotAt(600, PARTITIONS));

  await pressButton(/^Paste/);
  await pressButton('Paste');
  await pressButton('Continue the incident');
  await pressByRole('radio', 'Progress');
  await pressButton('Add a note');
  await enterText('Note', 'Database failover');
  await pressButton('Save note');
  await screen.findByRole('button', {name: /Note. Database failover/});
  await pressButton('Share timeline');

  const [[, [{content}]]] = shareFiles.mock.calls;
  expect(content.match(/^\| 2026.*/gm)).toEqual([
    '| 2026-06-03 15:00 UTC | Lag 2.4M | First snapshot |',
    '| 2026-06-03 15:01 UTC | Lag 2.4M | Falling by 400 msgs/s |',
    '| 2026-06-03 15:10 UTC | Lag 2.2M | Falling by 400 msgs/s |',
    '| 2026-06-03 15:10 UTC | Note | Database failover |',
  ]);
});

test('proposes a skip from Fixes', async () => {
  await renderOpenIncident();
  await pressButton('Open Peak season');
  await pressTab('Recovery');

  await pressButton('Skip part of the backlog');
  await pressButton('Propose and log decision');

  // A lag of 2,376,000, less 15 min at 100 msgs/s.
  expect(await screen.findByDisplayValue('Skip 2,286,000 messages of billing')).toBeVisible();
});
