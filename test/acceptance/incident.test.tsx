import {screen} from '@testing-library/react-native';
import {formatGroupDescription} from '../support/importText';
import {readSample} from '../support/kafkaSamples';
import {enterText, failNextWrite, pressButton, renderApp} from '../support/renderApp';
import {renderRecovery} from '../support/renderRecovery';

const TWO_SNAPSHOTS = readSample('groups-describe-two-snapshots.txt');

const EXPECTED_DRAIN_LABEL = /^As it runs now: \d/;

async function pasteOutput(text) {
  const services = await renderApp();
  await pressButton('Paste Kafka output');
  await enterText('Kafka output', text);
  return services;
}

test('goes from a fresh install through two pasted snapshots to a drain time', async () => {
  await pasteOutput(TWO_SNAPSHOTS);

  await pressButton('Estimate');

  expect(await screen.findByLabelText(EXPECTED_DRAIN_LABEL)).toBeVisible();
});

test('returns to Recovery with a drain time after a second snapshot', async () => {
  const [firstSnapshot, secondSnapshot] = TWO_SNAPSHOTS.split(/^(?=ops@admin)/m);
  await pasteOutput(firstSnapshot);
  await pressButton('Estimate');

  await pressButton('Paste a second snapshot');
  await enterText('Kafka output', secondSnapshot);
  await pressButton('Preview');
  await pressButton('Estimate recovery');

  expect(await screen.findByLabelText(EXPECTED_DRAIN_LABEL)).toBeVisible();
});

test('opens Recovery on the group with the most lag', async () => {
  await pasteOutput(
    formatGroupDescription([
      {groupId: 'audit', lag: 10},
      {groupId: 'billing', lag: 9_000},
      {groupId: 'catalog', lag: 500},
    ]),
  );
  await pressButton('Estimate');

  await pressButton('Estimate recovery');

  expect(await screen.findByRole('button', {name: 'Group: billing'})).toBeVisible();
});

test.each([
  ['no timestamps', TWO_SNAPSHOTS.replace(/^Wed .*$/gm, ''), 'Time between the two snapshots'],
  ['no group id', readSample('groups-describe-no-group-column.txt'), 'Group id'],
  ['warnings', readSample('groups-describe-all-groups.txt'), /The group is rebalancing/],
])('previews output with %s', async (_description, text, expectedText) => {
  await pasteOutput(text);

  await pressButton('Estimate');

  await screen.findByRole('button', {name: 'Estimate recovery', busy: false});
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('creates no workspace when the save fails', async () => {
  const services = await pasteOutput(TWO_SNAPSHOTS);
  failNextWrite(services);

  await pressButton('Estimate');

  await screen.findByText('Could not import');
  expect(await services.databaseService.execute({sql: 'SELECT * FROM workspaces'})).toEqual([]);
});

test('says that a new snapshot is of another group, and then opens that group', async () => {
  await renderRecovery();
  await pressButton('Add a snapshot');
  await enterText('Kafka output', TWO_SNAPSHOTS);
  await pressButton('Preview');
  await screen.findByText(/describes dispatch, so billing-sync stays as it is/);

  await pressButton('Estimate recovery');

  expect(await screen.findByRole('button', {name: 'Group: dispatch'})).toBeVisible();
});
