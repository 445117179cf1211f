import {buildTimelineArtifact} from '../../src/exporters/timelineMarkdown';
import {parseWorkspaceJson} from '../../src/importers/workspaceFile/workspaceJson';
import {describeLatestChange} from '../../src/presentation/incidents/timelineText';
import {findIncidentWorkspace} from '../../src/store/catalog/findIncidentWorkspace';
import {openCatalog} from '../../src/store/catalog/openCatalog';
import {saveGroup} from '../../src/store/commands/groups';
import {
  changeIncidentTarget,
  endIncident,
  saveIncidentNote,
} from '../../src/store/commands/incidents';
import {runTask} from '../../src/tasks/runTask';
import {exportText} from '../support/decisionActions';
import {formatEvents, openIncidentWorkspace} from '../support/incidentActions';
import {formatCaptureTime, formatSnapshotAt} from '../support/mergeSnapshotText';
import {readWorkspaceData, sortTablesById} from '../support/testWorkspace';

/** Drains at 400 msgs/s, so it is caught up 50 min after 15:00. */
const DRAINING = {lag: 1_200_000, produceRate: 100, consumeRate: 500};

/** Caught up 100 min after 15:00. */
const LATE = {...DRAINING, lag: 2_400_000};

async function importSnapshots(partitions, ...times) {
  const workspace = await openIncidentWorkspace();
  for (const seconds of times) {
    await workspace.importAt(seconds, formatSnapshotAt(seconds, partitions));
  }
  return workspace;
}

async function listLags(workspace) {
  return (await workspace.loadRecords()).history.map(({lag}) => lag);
}

/** Returns a snapshot of `DRAINING` after it has caught up. */
function formatCaughtUpSnapshot(seconds) {
  return formatSnapshotAt(seconds, [{...DRAINING, consumeRate: 100 + DRAINING.lag / seconds}]);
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

describe('incident', () => {
  test('does not start with a single snapshot', async () => {
    expect((await importSnapshots([DRAINING], 0)).getGroup().incident).toBeNull();
  });

  test('does not start for a group that keeps up', async () => {
    const workspace = await importSnapshots(
      [{lag: 200, produceRate: 100, consumeRate: 100}],
      0,
      60,
    );

    expect(workspace.getGroup().incident).toBeNull();
  });

  test('starts when typed rates complete the estimate of a single snapshot', async () => {
    const {store, getGroup} = await importSnapshots([DRAINING], 0);
    const subscriptions = [{...getGroup().subscriptions[0], produceRate: 100}];

    await saveGroup(store, {
      recordId: getGroup().id,
      fields: {subscriptions, perConsumerRate: 500},
    });

    expect(getGroup().incident.targetAt).toBe(formatCaptureTime(3_600));
  });

  test('misses its fixed target although the rest drains within 60 min', async () => {
    const workspace = await importSnapshots([LATE], 0, 60, 3_000);

    expect((await workspace.loadProgress()).status).toMatchObject({
      title: 'Misses the target by 39 min',
      tone: 'high',
    });
  });

  test('is on target after the target is moved past the finish', async () => {
    const workspace = await importSnapshots([LATE], 0, 60, 3_000);

    await changeIncidentTarget(workspace.store, workspace.getGroup().id, formatCaptureTime(6_300));

    expect((await workspace.loadProgress()).status).toMatchObject({
      title: 'On target',
      tone: 'low',
    });
  });

  test('is not green once the target has passed without a new snapshot', async () => {
    const workspace = await importSnapshots([DRAINING], 0, 60);

    workspace.setTime(4_000);

    expect((await workspace.loadProgress()).status.tone).toBe('medium');
  });

  test('is not green while a partition is stalled and the total lag falls', async () => {
    const workspace = await importSnapshots(
      [DRAINING, {member: 2, lag: 5_000, produceRate: 1}],
      0,
      120,
    );

    expect((await workspace.loadProgress()).status).toMatchObject({
      title: 'Partition 1 is stalled',
      tone: 'critical',
    });
  });

  test('ends when the group keeps up', async () => {
    const workspace = await importSnapshots([DRAINING], 0, 60);

    await workspace.importAt(3_300, formatCaughtUpSnapshot(3_300));

    expect(workspace.getGroup().incident.end).toEqual({
      endedAt: formatCaptureTime(3_300),
      reason: 'recovered',
    });
  });

  test('ends 12 h after its last snapshot', async () => {
    const workspace = await importSnapshots([DRAINING], 0, 60);

    workspace.setTime(50_000);

    expect((await workspace.loadProgress()).end).toEqual({
      endedAt: formatCaptureTime(43_260),
      reason: 'timeout',
    });
  });

  test('is followed by one with a new target after the user ends it', async () => {
    const workspace = await importSnapshots([LATE], 0, 60);
    await endIncident(workspace.store, workspace.getGroup().id);

    await workspace.importAt(600, formatSnapshotAt(600, [LATE]));

    expect(workspace.getGroup().incident).toMatchObject({
      startedAt: formatCaptureTime(600),
      targetAt: formatCaptureTime(4_200),
    });
  });

  test.each([
    [600, 'billing'],
    [50_000, undefined],
  ])('is found from the catalog after %d s: %s', async (seconds, expectedGroupId) => {
    const {services} = await importSnapshots([DRAINING], 0, 60);

    const match = await findIncidentWorkspace(
      await openCatalog(services),
      ['audit', 'billing'],
      new Date(formatCaptureTime(seconds)),
    );

    expect(match?.group.groupId).toBe(expectedGroupId);
  });
});

describe('timeline', () => {
  const NOTE = '<img src=x> | [link](x)\n# Heading `code`';

  async function importWithNote() {
    const workspace = await importSnapshots([DRAINING], 0, 60);
    await saveIncidentNote(workspace.store, workspace.getGroup().id, NOTE);
    return workspace;
  }

  test('has a stall once, however many snapshots show it', async () => {
    const workspace = await importSnapshots([{lag: 5_000}], 0, 120, 240);

    expect(formatEvents((await workspace.loadTimeline()).events)).toEqual([
      '15:00 Lag 5K',
      '15:02 Lag 5K',
      '15:02 1 partition stalled',
      '15:04 Lag 5K',
    ]);
  });

  test('has a restart that snapshots without members interrupt', async () => {
    const workspace = await importSnapshots([DRAINING], 0, 60);
    const notice = "Warning: Consumer group 'billing' is rebalancing.";
    for (const seconds of [120, 180]) {
      await workspace.importAt(
        seconds,
        formatSnapshotAt(seconds, [{...DRAINING, member: null}], notice),
      );
    }

    await workspace.importAt(240, formatSnapshotAt(240, [{...DRAINING, member: 2}]));

    expect(formatEvents((await workspace.loadTimeline()).events)).toContain(
      '15:04 1 consumer restarted',
    );
  });

  test('keeps a note as text in one cell of the Markdown table', async () => {
    const workspace = await importWithNote();

    const {content} = buildTimelineArtifact(
      workspace.getGroup(),
      await workspace.loadTimeline(),
      formatCaptureTime(60),
    );

    expect(content.split('\n')).toContain(
      '| 2026-06-03 15:01 UTC | Note | \\<img src=x\\> \\| \\[link\\](x) \\# Heading \\`code\\` |',
    );
  });

  test('keeps a note as text in the report', async () => {
    const {store} = await importWithNote();

    expect(await exportText(store, 'report')).toMatch(
      /Incident timeline: billing[^]*&#60;img src=x&#62;/,
    );
  });

  test('survives export and restore', async () => {
    const {store} = await importWithNote();

    const restored = runTask(parseWorkspaceJson(await exportText(store, 'workspaceJson')));

    expect(sortTablesById(restored)).toEqual(sortTablesById(await readWorkspaceData(store)));
  });

  test('says what changed since the previous snapshot', async () => {
    const workspace = await importSnapshots([DRAINING, DRAINING], 0);
    await workspace.importAt(600, formatSnapshotAt(600, [DRAINING, {...DRAINING, member: 2}]));

    const text = describeLatestChange((await workspace.loadRecords()).history, time =>
      time.slice(11, 16),
    );

    expect(text).toBe('Since 15:00: lag 2.4M → 1.9M (falling by 800 msgs/s), 1 → 2 consumers');
  });
});
