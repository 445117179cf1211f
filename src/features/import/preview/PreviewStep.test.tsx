import {screen} from '@testing-library/react-native';
import {buildTopic} from '../../../../test/support/builders';
import {buildPlacement} from '../../../../test/support/clusterBuilders';
import {allowConsoleError} from '../../../../test/support/consoleErrors';
import {
  chooseImportFile,
  listPreviewRowLabels,
  pasteImportText,
} from '../../../../test/support/importActions';
import {formatGroupDescription} from '../../../../test/support/importText';
import {readSample} from '../../../../test/support/kafkaSamples';
import {
  enterText,
  failNextWrite,
  pressButton,
  pressByRole,
  readStoredWorkspace,
} from '../../../../test/support/renderApp';

async function importPreview(services, contentsPattern = '\\d') {
  await pressButton(new RegExp(`^Import ${contentsPattern}`));
  await screen.findByText(new RegExp(`^Imported ${contentsPattern}`));
  return readStoredWorkspace(services);
}

describe('rows', () => {
  test('lists failed rows first, with the invalid value', async () => {
    await chooseImportFile('name,partitions\na,6\nb,abc');

    expect(await listPreviewRowLabels()).toEqual([
      expect.stringMatching(/^Line 3, b, partitions abc, .*Error: Partitions must be/),
      expect.stringMatching(/^Line 2, a, partitions 6/),
    ]);
  });

  test('disables Import when every row is invalid', async () => {
    await chooseImportFile('name,partitions\na,abc');

    expect(await screen.findByText('No valid rows')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
  });
});

describe('columns', () => {
  test('imports from a column that the user matches', async () => {
    const services = await chooseImportFile('Stream,partitions\norders.v1,6');

    await pressButton('Name column: No column');
    await pressByRole('radio', 'Stream');

    expect((await importPreview(services)).topics).toMatchObject([{name: 'orders.v1'}]);
  });

  test('leaves out a column that the user unmatches', async () => {
    const services = await chooseImportFile('name,partitions,team\norders.v1,6,blue');
    await pressButton('Show all columns');

    await pressButton('Owner column: team');
    await pressButton('No column');

    expect((await importPreview(services)).topics).toMatchObject([{owner: ''}]);
  });

  test('converts from the unit that the user chooses', async () => {
    const services = await chooseImportFile('name,partitions,Retention\norders.v1,6,7');

    await pressButton('Retention unit: Choose unit');
    await pressByRole('radio', 'days');

    expect((await importPreview(services)).topics).toMatchObject([{retentionHours: 168}]);
  });

  test('asks for the kind only under Show all when a column implies it', async () => {
    await chooseImportFile('name,partitions\ninvoices,6');
    await screen.findByText('1 ready');
    expect(screen.queryByRole('radio', {name: 'Groups CSV'})).not.toBeOnTheScreen();

    await pressButton('Show all columns');

    expect(screen.getByRole('radio', {name: 'Groups CSV'})).toBeOnTheScreen();
  });

  test('shows the fields of the kind that the user chooses', async () => {
    await chooseImportFile('name,owner\nbilling,billing-team');

    await pressByRole('radio', 'Groups CSV');

    expect(await screen.findByRole('button', {name: 'Group id column: name'})).toBeVisible();
  });
});

describe('questions', () => {
  test('imports an ambiguous number as the user reads it', async () => {
    const services = await chooseImportFile(
      'name,partitions,peak_mbps\norders.v1,6,1.250\nreturns,3,40',
    );

    await pressByRole('radio', '1250');

    expect((await importPreview(services)).topics).toMatchObject([
      {peakMBps: 1250},
      {peakMBps: 40},
    ]);
  });

  test('imports a conflicting topic from the cluster that the user chooses', async () => {
    const services = await chooseImportFile('cluster,name,partitions\nprod,a,24\nstaging,a,3');
    expect(await screen.findByRole('button', {name: 'Choose which to use'})).toBeDisabled();

    await pressByRole('radio', 'Cluster prod');

    expect((await importPreview(services)).topics).toMatchObject([{partitions: 24}]);
  });
});

test('shows a failure to update the preview, and disables Import', async () => {
  const services = await chooseImportFile('name,partitions\nreturns,6');
  await screen.findByText('1 ready');
  allowConsoleError(/Planning the import failed/);
  jest.spyOn(services.clock, 'getCurrentTime').mockReturnValue(new Date(NaN));

  await pressByRole('radio', 'Replace');

  expect(await screen.findByText('Could not update the preview')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Import 1 topic'})).toBeDisabled();
});

describe('Replace', () => {
  async function selectReplace() {
    const services = await chooseImportFile('name,partitions\nreturns,6', {topics: [buildTopic()]});
    await pressByRole('radio', 'Replace');
    return services;
  }

  test('shows the resulting counts', async () => {
    await selectReplace();

    expect(screen.getByText(/Adds 1 topic. The workspace will have 1 topic./)).toBeVisible();
    expect(screen.getByText('Deletes 1 topic')).toBeVisible();
  });

  test('lists the records that it deletes', async () => {
    await selectReplace();

    await pressButton('List what Replace removes');

    expect(await screen.findByText('The topic is deleted')).toBeOnTheScreen();
  });

  test('writes nothing until the deletion is confirmed', async () => {
    const services = await selectReplace();

    await pressButton('Import 1 topic');

    expect(await screen.findByText('Delete 1 topic?')).toBeOnTheScreen();
    expect((await readStoredWorkspace(services)).topics).toEqual([buildTopic()]);
  });

  test('deletes after the confirmation', async () => {
    const services = await selectReplace();
    await pressButton('Import 1 topic');

    await pressButton('Delete and import');

    await screen.findByText('Imported 1 topic');
    expect((await readStoredWorkspace(services)).topics).toMatchObject([{name: 'returns'}]);
  });

  test('cannot be retried after a switch to Merge', async () => {
    const services = await selectReplace();
    failNextWrite(services);
    await pressButton('Import 1 topic');
    await pressButton('Delete and import');
    await screen.findByRole('button', {name: 'Retry'});

    await pressByRole('radio', 'Merge');

    expect(screen.queryByRole('button', {name: 'Retry'})).not.toBeOnTheScreen();
  });
});

describe('group output', () => {
  const UNNAMED_OUTPUT = readSample('groups-describe-no-group-column.txt');
  const UNTIMED_OUTPUT = formatGroupDescription([{}]) + formatGroupDescription([{offset: 700}]);

  test('requires the id of an unnamed group', async () => {
    await pasteImportText(UNNAMED_OUTPUT);

    await pressButton(/^Import \d/);

    expect(await screen.findByRole('alert', {name: 'Enter a group id.'})).toBeVisible();
  });

  test('stores the typed group id', async () => {
    const services = await pasteImportText(UNNAMED_OUTPUT);

    await enterText('Group id', 'billing');

    expect((await importPreview(services)).groups[0].groupId).toMatch(/^billing/);
  });

  test('measures rates over the typed interval', async () => {
    const services = await pasteImportText(UNTIMED_OUTPUT);

    await enterText('Time between the two snapshots', '60');

    expect((await importPreview(services)).groups).toMatchObject([
      {subscriptions: [{produceRate: 10}]},
    ]);
  });

  test('rejects an interval that is too short for rates', async () => {
    await pasteImportText(UNTIMED_OUTPUT);
    await enterText('Time between the two snapshots', '5');

    await pressButton('Import 1 group');

    expect(await screen.findByRole('alert', {name: /30 s/})).toBeVisible();
  });

  test('creates no topic when the user declines', async () => {
    const services = await pasteImportText(formatGroupDescription([{}]));

    await pressByRole('checkbox', 'Create 1 missing topic');

    expect(await importPreview(services)).toMatchObject({
      topics: [],
      groups: [{subscriptions: [{topicId: null}]}],
    });
  });
});

describe('a listing of log directories that lacks a measured topic', () => {
  const LISTING =
    'BROKER DIR TOPIC PARTITION SIZE ERROR\n1 /data __consumer_offsets 0 1\n1 /data kept 0 25\n';
  const RECORDS = {
    topics: ['kept', 'unlisted'].map(name => buildTopic({id: name, name, partitions: 1})),
    placements: ['kept', 'unlisted'].map(topicId =>
      buildPlacement({topicId, replicas: [[1]], partitionSizes: [20]}),
    ),
  };

  test('cannot be imported until the user says whether the topic was deleted', async () => {
    await chooseImportFile(LISTING, RECORDS);

    expect(await screen.findByRole('button', {name: 'Choose an answer'})).toBeDisabled();
  });

  test.each([
    [/^No, the listing is partial/, [[20]]],
    [/^Yes, deleted/, []],
  ])('with the answer %s leaves its sizes as %j', async (answer, expectedByteCounts) => {
    const services = await chooseImportFile(LISTING, RECORDS);

    await pressByRole('radio', answer);

    const {placements} = await importPreview(services, 'sizes from 1 broker');
    const placement = placements.find(({entityId}) => entityId === 'unlisted');
    expect(placement.sizes.byteCounts).toEqual(expectedByteCounts);
  });
});
