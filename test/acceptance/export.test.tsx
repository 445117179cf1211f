import {screen, waitFor} from '@testing-library/react-native';
import {DISCLAIMER} from '../../src/presentation/disclaimer';
import {
  buildDecision,
  buildEvidence,
  buildGroup,
  buildTopic,
  buildWorkspaceData,
} from '../support/builders';
import {pressButton, pressByRole, readStoredWorkspace, renderWorkspace} from '../support/renderApp';

const RECORDS = {
  topics: [buildTopic({proposedPartitions: 12})],
  groups: [buildGroup()],
  evidence: [buildEvidence()],
  decisions: [buildDecision()],
};

async function shareFiles(services, buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(services.shareService.sharedFiles).not.toHaveLength(0));
  return services.shareService.sharedFiles;
}

test('restores a deleted workspace from its exported JSON', async () => {
  const services = await renderWorkspace(RECORDS);
  await pressButton('Export');
  await pressByRole('checkbox', 'PDF report');
  const [file] = await shareFiles(services, 'Share 1 file');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Actions for Peak season');
  await pressButton('Delete');
  await pressButton('Delete workspace');
  await screen.findByText('No workspaces yet');

  services.filePickerService.enqueueFile(file.fileName, file.content);
  await pressButton('Import');
  await pressButton('Choose file');
  await pressButton('Add workspace');
  await screen.findByRole('tab', {name: 'Review'});

  expect(await readStoredWorkspace(services)).toEqual(buildWorkspaceData(RECORDS));
});

test('offers the PDF, JSON, CSV and runbook of the packet to the share sheet', async () => {
  const services = await renderWorkspace(RECORDS);
  await pressButton('Export');

  const files = await shareFiles(services, 'Share packet');

  expect(files.map(({fileName, mimeType}) => [fileName, mimeType])).toEqual([
    ['peak-season-2027-01-09-report.pdf', 'application/pdf'],
    ['peak-season-2027-01-09-workspace.json', 'application/json'],
    ['peak-season-2027-01-09-topic-changes.csv', 'text/csv'],
    ['peak-season-2027-01-09-partition-plan.json', 'application/json'],
    ['peak-season-2027-01-09-runbook.md', 'text/markdown'],
  ]);
});

test("includes the disclaimer in the packet's PDF", async () => {
  const services = await renderWorkspace(RECORDS);
  await pressButton('Export');

  await shareFiles(services, 'Share packet');

  expect(services.pdfService.renderedHtml).toEqual([expect.stringContaining(DISCLAIMER)]);
});
