import {screen} from '@testing-library/react-native';
import {buildDecision, buildGroup, buildTopic} from '../../../test/support/builders';
import {
  createServicesWithWorkspace,
  enterText,
  failNextWrite,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';

async function renderWorkspaceList(records = {}) {
  return renderApp(await createServicesWithWorkspace(records));
}

async function submitNewWorkspace(name) {
  await pressButton('Create');
  await enterText('Name', name);
  await pressButton('Create workspace');
}

async function chooseMenuAction(actionName) {
  await pressButton('Actions for Peak season');
  await pressButton(actionName);
}

test('opens a new workspace', async () => {
  await renderApp();

  await submitNewWorkspace('Checkout incident');

  expect(await screen.findByText('Nothing to review yet')).toBeOnTheScreen();
  expect(screen.getByText('Checkout incident')).toBeOnTheScreen();
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(81), 'Name must be at most 80 characters.'],
])('rejects the name "%s"', async (name, expectedMessage) => {
  await renderApp();

  await submitNewWorkspace(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('keeps the typed name when the save fails', async () => {
  const services = await renderApp();
  await screen.findByText('No workspaces yet');
  failNextWrite(services);

  await submitNewWorkspace('Checkout incident');

  expect(await screen.findByText('Could not create the workspace')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Checkout incident');
});

test('shows the counts of topics, groups and open decisions on a card', async () => {
  await renderWorkspaceList({
    topics: [buildTopic()],
    groups: [buildGroup()],
    decisions: [buildDecision()],
  });

  expect(await screen.findByRole('button', {name: 'Open Peak season'})).toHaveTextContent(
    /1 topic1 group1 open/,
  );
});

test('renames a workspace', async () => {
  await renderWorkspaceList();
  await chooseMenuAction('Rename');

  await enterText('Name', 'Spring sale');
  await pressButton('Save');

  expect(await screen.findByRole('button', {name: 'Open Spring sale'})).toBeOnTheScreen();
});

test('duplicates a workspace', async () => {
  await renderWorkspaceList();

  await chooseMenuAction('Duplicate');
  await screen.findByText('Workspace duplicated');

  expect(screen.getAllByRole('button', {name: /^Open Peak season/})).toHaveLength(2);
});

test('deletes a workspace after confirmation', async () => {
  await renderWorkspaceList();
  await chooseMenuAction('Delete');

  await pressButton('Delete workspace');

  expect(await screen.findByText('No workspaces yet')).toBeOnTheScreen();
});

test('keeps a workspace when the deletion is cancelled', async () => {
  await renderWorkspaceList();
  await chooseMenuAction('Delete');

  await pressButton('Cancel');

  expect(screen.getByRole('button', {name: 'Open Peak season'})).toBeOnTheScreen();
});

test('opens the sample workspace on Review', async () => {
  await renderApp();

  await pressButton('Explore a sample workspace');

  expect(await screen.findByLabelText('9 of 24 need attention · 3 lack data')).toBeOnTheScreen();
});
