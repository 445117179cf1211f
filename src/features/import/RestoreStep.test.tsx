import {screen} from '@testing-library/react-native';
import {strToU8, zipSync} from 'fflate';
import {buildTopic, buildWorkspaceData, TEST_TIMESTAMP} from '../../../test/support/builders';
import {
  createServicesWithWorkspace,
  pressButton,
  readStoredWorkspace,
  renderApp,
  renderWorkspace,
} from '../../../test/support/renderApp';
import {serializeWorkspace} from '../../exporters/workspaceJson';
import {openCatalog} from '../../store/catalog/openCatalog';

const DATA = buildWorkspaceData({topics: [buildTopic()]});
const WORKSPACE_JSON = serializeWorkspace(DATA, TEST_TIMESTAMP);

async function chooseFile(services, content) {
  services.filePickerService.enqueueFile('backup', content);
  await pressButton(/^Import/);
  await pressButton('Choose file');
}

async function addWorkspace() {
  await pressButton('Add workspace');
  await screen.findByRole('tab', {name: 'Review'});
}

test('restores the zip that "Save to phone" writes with the default selection', async () => {
  const {shareService} = await renderWorkspace(DATA, 'More');
  await pressButton('Export');
  await pressButton('Save to phone');
  await screen.findByText('Saved');
  await screen.unmount();
  const services = await renderApp();

  await chooseFile(services, shareService.savedFiles[0].content);
  await addWorkspace();

  expect(await readStoredWorkspace(services)).toEqual(DATA);
});

test('restores workspace JSON that is pasted as Kafka output', async () => {
  const services = await renderApp();
  await services.clipboardService.writeText(WORKSPACE_JSON);
  await pressButton('Paste Kafka output');

  await pressButton('Paste');
  await addWorkspace();

  expect(await readStoredWorkspace(services)).toEqual(DATA);
});

test('refuses a truncated zip as damaged', async () => {
  const zipBytes = zipSync({'workspace.json': strToU8(WORKSPACE_JSON)});

  await chooseFile(await renderApp(), zipBytes.slice(0, zipBytes.length / 2));

  expect(await screen.findByText(/damaged/)).toBeOnTheScreen();
});

test('gives a workspace that is present the name that the banner states', async () => {
  const services = await renderApp(await createServicesWithWorkspace(DATA));
  await chooseFile(services, WORKSPACE_JSON);
  await screen.findByText(/named “Peak season copy”/);

  await addWorkspace();

  const names = (await openCatalog(services)).listWorkspaces().map(({name}) => name);
  expect(names).toEqual(['Peak season', 'Peak season copy']);
});

test('does not call another workspace of the same name a copy', async () => {
  const services = await renderApp(await createServicesWithWorkspace(DATA));

  await chooseFile(services, WORKSPACE_JSON.replaceAll(DATA.workspace.id, 'workspace-2'));

  expect(await screen.findByText('This name is in use')).toBeOnTheScreen();
});
