import {act, screen, waitFor} from '@testing-library/react-native';
import {strToU8} from 'fflate';
import {buildEvidence, buildGroup, buildTopic} from '../../../test/support/builders';
import {allowConsoleError} from '../../../test/support/consoleErrors';
import {addDecisions} from '../../../test/support/exportSources';
import {addSavedPlan, buildPlacedRecords} from '../../../test/support/reassignmentWorkspace';
import {
  createServicesWithWorkspace,
  pressButton,
  pressByRole,
  renderApp,
  renderWorkspace,
} from '../../../test/support/renderApp';
import {DEFAULT_GOAL} from '../../domain/reassignment/goals';
import {parseWorkspaceJson} from '../../importers/workspaceFile/workspaceJson';
import {runTask} from '../../tasks/runTask';
import {waitForPaint} from '../../ui/hooks/waitForPaint';

async function renderExport(records = {topics: [buildTopic()]}) {
  const services = await renderWorkspace(records);
  await pressButton('Export');
  await screen.findByText('Planning packet');
  return services;
}

function waitUntilIdle() {
  return waitFor(() => expect(screen.getByRole('button', {name: 'Share packet'})).toBeEnabled());
}

/** Starts an export whose PDF stays pending. Returns the function that completes the PDF. */
async function startPendingExport(services, buttonName = 'Share packet') {
  let resolvePdf;
  const renderPdf = jest
    .spyOn(services.pdfService, 'renderPdf')
    .mockReturnValue(new Promise(resolve => (resolvePdf = resolve)));
  await pressButton(buttonName);
  await waitFor(() => expect(renderPdf).toHaveBeenCalled());
  return () => act(async () => resolvePdf(strToU8('%PDF')));
}

test('says what each change file will contain', async () => {
  const topics = [
    buildTopic({proposedPartitions: 12}),
    buildTopic({id: 'topic-2', name: 'sessions', proposedPartitions: 4}),
  ];

  await renderExport(addDecisions({topics}));

  expect(screen.getByText('2 changed topics')).toBeOnTheScreen();
  expect(screen.getByText('1 increase · 1 excluded')).toBeOnTheScreen();
  expect(screen.getByText('Steps for 1 accepted change')).toBeOnTheScreen();
});

test('shares only the selected files', async () => {
  const {shareService} = await renderExport();
  await pressByRole('checkbox', 'PDF report');
  await pressByRole('checkbox', 'Runbook');

  await pressButton('Share 2 files');
  await waitUntilIdle();

  expect(shareService.sharedFiles.map(file => file.fileName)).toEqual([
    'peak-season-2027-01-09-workspace.json',
    'peak-season-2027-01-09-runbook.md',
  ]);
});

test('shares more than ten files as one zip', async () => {
  // On MSK, 50 moves make 5 batches, each with a file and a rollback file.
  const orders = {replicas: Array.from({length: 50}, () => [1]), sizeGB: 1};
  const records = buildPlacedRecords(['a', 'a'], {orders}, {platform: 'msk'});
  const goal = {...DEFAULT_GOAL, removedBrokerIds: [1]};
  const {shareService} = await renderExport(addDecisions(addSavedPlan(records, goal)));

  await pressButton('Share packet');
  await waitUntilIdle();

  expect(shareService.sharedFiles).toMatchObject([{fileName: 'peak-season-2027-01-09.zip'}]);
});

test('disables saving and sharing while nothing is selected', async () => {
  await renderExport();

  await pressButton('Select all');
  await pressButton('Deselect all');

  expect(screen.getByRole('button', {name: 'Save to phone'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Share files'})).toBeDisabled();
});

test('saves several files as one zip', async () => {
  const {shareService} = await renderExport();

  await pressButton('Save to phone');
  await screen.findByText('Saved');

  expect(shareService.savedFiles).toMatchObject([{fileName: 'peak-season-2027-01-09.zip'}]);
});

test('shows no message when the user cancels saving', async () => {
  const {shareService} = await renderExport();
  const saveFile = jest.spyOn(shareService, 'saveFile').mockResolvedValue('cancelled');

  await pressButton('Save to phone');
  await waitUntilIdle();

  expect(saveFile).toHaveBeenCalled();
  expect(screen.queryByText(/Saved|Could not export/)).not.toBeOnTheScreen();
});

test('names the file that it is generating', async () => {
  await startPendingExport(await renderExport());

  expect(screen.getByRole('progressbar', {name: 'Creating PDF report…'})).toBeOnTheScreen();
});

test('exports once after a double tap', async () => {
  const services = await renderExport();
  const completePdf = await startPendingExport(services);

  await pressButton('Share packet');
  await completePdf();
  await waitUntilIdle();

  expect(services.shareService.sharedDirectoryNames).toEqual(['peak-season-2027-01-09']);
});

test('opens no share sheet after the user has left the screen', async () => {
  const services = await renderExport();
  await pressByRole('checkbox', 'Workspace JSON');
  const completePdf = await startPendingExport(services, 'Share 1 file');

  await pressButton('Back');
  await completePdf();
  await act(waitForPaint);

  expect(services.shareService.sharedFiles).toEqual([]);
});

test.each([
  ['pdfService', 'renderPdf'],
  ['shareService', 'shareFiles'],
])('shares the packet on Retry after %s.%s has failed', async (serviceName, methodName) => {
  allowConsoleError(/timed out/);
  const services = await renderExport();
  jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new Error('timed out'));
  await pressButton('Share packet');
  await screen.findByText('Could not export');

  await pressButton('Retry');
  await waitUntilIdle();

  expect(services.shareService.sharedFiles).toHaveLength(5);
});

test('exports the readable records of a read-only workspace as restorable JSON', async () => {
  const services = await createServicesWithWorkspace({
    topics: [buildTopic()],
    groups: [buildGroup()],
    evidence: [buildEvidence()],
  });
  await services.databaseService.executeBatch([
    {sql: "UPDATE records SET json = '{' WHERE row_id = 'topic-1'"},
  ]);
  await renderApp(services);
  await pressButton('Open Peak season');
  await pressButton('Export readable records');
  await screen.findByText('Exports omit 1 unreadable record');

  await pressButton('Share packet');
  await waitUntilIdle();

  const [, workspaceFile] = services.shareService.sharedFiles;
  expect(runTask(parseWorkspaceJson(workspaceFile.content))).toMatchObject({
    topics: [],
    groups: [{groupId: 'billing-sync'}],
  });
});
