import {saveGroup} from '../../src/store/commands/groups';
import {formatEvents, openIncidentWorkspace} from '../support/incidentActions';
import {formatCaptureTime, formatSnapshotAt} from '../support/mergeSnapshotText';
import {readWorkspaceData} from '../support/testWorkspace';
import {DRAINING, importSnapshots} from './drainingGroup';

async function listLags(workspace) {
  return (await workspace.loadRecords()).history.map(({lag}) => lag);
}

describe('history', () => {
  test.each([
    [
      [0, 60],
      [1_200_000, 1_176_000],
    ],
    [
      [0, 60, 120, 180],
      [1_200_000, 1_176_000, 1_152_000, 1_128_000],
    ],
  ])('has each snapshot of one paste at %j', async (times, expectedLags) => {
    const workspace = await openIncidentWorkspace();

    await workspace.importAt(
      200,
      times.map(seconds => formatSnapshotAt(seconds, [DRAINING])).join('\n'),
    );

    expect(await listLags(workspace)).toEqual(expectedLags);
  });

  test('gains only the new snapshot when a terminal is pasted again', async () => {
    const workspace = await importSnapshots([DRAINING], 0, 60);

    await workspace.importAt(
      200,
      [0, 60, 120].map(seconds => formatSnapshotAt(seconds, [DRAINING])).join('\n'),
    );

    expect(await listLags(workspace)).toEqual([1_200_000, 1_176_000, 1_152_000]);
  });

  test('counts topics that are pasted one at a time as one snapshot', async () => {
    const workspace = await importSnapshots([DRAINING], 0);

    await workspace.importAt(10, formatSnapshotAt(10, [{topic: 'returns', lag: 500}]));

    expect(await listLags(workspace)).toEqual([1_200_500]);
  });

  test('marks the lag as a minimum when a partition is missing', async () => {
    const workspace = await importSnapshots([DRAINING, DRAINING], 0);

    await workspace.importAt(60, formatSnapshotAt(60, [DRAINING]));

    expect(formatEvents((await workspace.loadTimeline()).events)).toContain(
      '15:01 Lag at least 1.2M',
    );
  });

  test('loses a snapshot when its import is undone', async () => {
    const workspace = await importSnapshots([DRAINING], 0);
    const commit = await workspace.importAt(60, formatSnapshotAt(60, [DRAINING]));

    await commit.undoChanges();

    expect(await listLags(workspace)).toEqual([1_200_000]);
  });

  test('deletes the oldest snapshot for the 501st', async () => {
    const workspace = await importSnapshots([DRAINING], 0, 60);
    const historyRange = {firstIndex: 0, count: 500};
    await saveGroup(workspace.store, {recordId: workspace.getGroup().id, fields: {historyRange}});

    await workspace.importAt(120, formatSnapshotAt(120, [DRAINING]));

    expect((await workspace.loadRecords()).history.map(({index}) => index)).toEqual([1, 500]);
  });

  test('is listed on the import record', async () => {
    const {store} = await importSnapshots([DRAINING], 60);

    expect((await readWorkspaceData(store)).imports[0].snapshots).toEqual([
      {capturedAt: formatCaptureTime(60), lag: 1_176_000, groupCount: 1, groupId: 'billing'},
    ]);
  });
});
