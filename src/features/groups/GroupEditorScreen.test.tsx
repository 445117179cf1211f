import {fireEvent, screen} from '@testing-library/react-native';
import {buildGroup, buildTopic} from '../../../test/support/builders';
import {buildStalledSnapshots} from '../../../test/support/recoveryBuilders';
import {
  enterText,
  pressButton,
  pressByRole,
  readStoredWorkspace,
  renderWorkspace,
  saveForm,
} from '../../../test/support/renderApp';

async function openEditor(groupOverrides = {}) {
  const groups = [buildGroup(groupOverrides), buildGroup({id: 'group-2', groupId: 'dispatch'})];
  const services = await renderWorkspace({topics: [buildTopic()], groups}, 'Groups');
  await pressButton(/^billing-sync,/);
  return services;
}

async function readStoredGroup(services) {
  const {groups} = await readStoredWorkspace(services);
  return groups.find(group => group.groupId === 'billing-sync');
}

test('links a new group to the topic chosen in the picker', async () => {
  const services = await renderWorkspace({topics: [buildTopic()]}, 'Groups');
  await pressButton('Add group');
  await enterText('Group id', 'billing-sync');

  await pressButton('Choose topic');
  await pressByRole('radio', 'orders.v1');
  await saveForm();

  expect(await readStoredGroup(services)).toMatchObject({subscriptions: [{topicId: 'topic-1'}]});
});

test('adds a second topic with its own lag', async () => {
  const services = await openEditor();

  await pressButton('Add another topic');
  await fireEvent.changeText(screen.getAllByLabelText('Topic')[1], 'returns');
  await fireEvent.changeText(screen.getAllByLabelText('Lag')[1], '70');
  await saveForm();

  expect((await readStoredGroup(services)).subscriptions).toMatchObject([
    {topicName: 'orders.v1', lag: 3_600_000},
    {topicName: 'returns', lag: 70},
  ]);
});

test('keeps the snapshots of a topic whose name is edited', async () => {
  const snapshots = buildStalledSnapshots(3);
  const services = await openEditor({snapshots});

  await enterText('Topic', 'order.v1');
  await saveForm();

  expect((await readStoredGroup(services)).subscriptions).toMatchObject([
    {topicName: 'order.v1', snapshots},
  ]);
});

test('stores the assignor', async () => {
  const services = await openEditor();

  await pressByRole('radio', 'Round robin');
  await saveForm();

  expect(await readStoredGroup(services)).toMatchObject({assignor: 'roundrobin'});
});

test.each([
  ['Consumers', '0', 'Consumers must be a whole number, 1 or more.'],
  ['Consumers', '2.5', 'Consumers must be a whole number, 1 or more.'],
  ['Lag', '-1', 'Lag must be a whole number, 0 or more.'],
  ['Group id', 'dispatch', 'Another group has this id.'],
])('shows an error while %s is "%s"', async (label, text, expectedMessage) => {
  await openEditor();

  await enterText(label, text);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('saves an imported group that has 0 consumers', async () => {
  const services = await openEditor({consumers: 0});

  await enterText('Owner', 'platform-team');
  await saveForm();

  expect(await readStoredGroup(services)).toMatchObject({consumers: 0, owner: 'platform-team'});
});

test('updates the risk breakdown while the user types', async () => {
  await openEditor();

  await enterText('Produce rate', '3000');

  expect(await screen.findByLabelText('Score 80, critical')).toBeOnTheScreen();
});

test('links an unlinked group after "Add topic"', async () => {
  const services = await openEditor({topicId: null, topicName: 'returns'});

  await pressButton('Add topic');
  await enterText('Partitions', '4');
  await saveForm();

  expect(await readStoredGroup(services)).toMatchObject({
    subscriptions: [{topicId: expect.any(String)}],
  });
});

test('opens Recovery on the group', async () => {
  await openEditor();

  await pressButton('Plan recovery');

  expect(await screen.findByRole('tab', {name: 'Recovery'})).toBeSelected();
  expect(await screen.findByText('billing-sync')).toBeOnTheScreen();
});

test('deletes the group after confirmation', async () => {
  const services = await openEditor();
  await pressButton('Delete');

  await pressButton('Delete group');
  await screen.findByText('Deleted');

  expect(await readStoredGroup(services)).toBeUndefined();
});
