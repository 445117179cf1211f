import {findIncidentWorkspace} from '../../src/store/catalog/findIncidentWorkspace';
import {openCatalog} from '../../src/store/catalog/openCatalog';
import {saveGroup} from '../../src/store/commands/groups';
import {changeIncidentTarget, endIncident} from '../../src/store/commands/incidents';
import {formatCaptureTime, formatSnapshotAt} from '../support/mergeSnapshotText';
import {DRAINING, importSnapshots} from './drainingGroup';

/** Caught up 100 min after 15:00. */
const LATE = {...DRAINING, lag: 2_400_000};

/** Returns a snapshot of `DRAINING` after it has caught up. */
function formatCaughtUpSnapshot(seconds) {
  return formatSnapshotAt(seconds, [{...DRAINING, consumeRate: 100 + DRAINING.lag / seconds}]);
}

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
