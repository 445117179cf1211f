import {fireEvent, render, screen, userEvent} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../src/app/App';
import {openCatalog} from '../../src/store/catalog/openCatalog';
import {buildWorkspaceData} from './builders';
import {allowConsoleError} from './consoleErrors';
import {createFakeServices} from './fakeServices';
import {readWorkspaceData} from './testWorkspace';

/** Renders the whole app. Without `existingServices` it is a fresh install. */
export async function renderApp(existingServices?) {
  const services = existingServices ?? (await createFakeServices());
  await render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  return services;
}

/** Returns services whose database has one workspace, "Peak season", with `records`. */
export async function createServicesWithWorkspace(records = {}) {
  const services = await createFakeServices();
  const catalog = await openCatalog(services);
  await catalog.addWorkspace(() => buildWorkspaceData(records));
  return services;
}

/** Stores a workspace with `records`, renders the app and opens the workspace on `tabName`. */
export async function renderWorkspace(records = {}, tabName = 'Review') {
  const services = await renderApp(await createServicesWithWorkspace(records));
  await pressButton(`Open ${buildWorkspaceData(records).workspace.name}`);
  await pressTab(tabName);
  return services;
}

export async function pressByRole(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function pressTab(name) {
  return pressByRole('tab', name);
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await fireEvent(input, 'focus');
  await fireEvent.changeText(input, text);
  await fireEvent(input, 'blur');
}

/** Reads the most recently updated workspace from the database, bypassing the app's memory. */
export async function readStoredWorkspace(services) {
  const catalog = await openCatalog(services);
  const store = await catalog.openWorkspace(catalog.listWorkspaces()[0].id);
  return await readWorkspaceData(store);
}

export function failNextWrite(services) {
  allowConsoleError(/database or disk is full/);
  jest
    .spyOn(services.databaseService, 'executeBatch')
    .mockRejectedValueOnce(new Error('database or disk is full'));
}

/** Presses Save and waits for the database commit. */
export async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Saved');
}
