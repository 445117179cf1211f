import {changeIncidentTarget, endIncident} from '../../src/store/commands/incidents';
import {saveRecoveryPlan} from '../../src/store/commands/saveRecoveryPlan';
import {exportText, logDecision} from '../support/decisionActions';
import {openIncidentWorkspace} from '../support/incidentActions';
import {formatCaptureTime, formatSnapshotAt} from '../support/mergeSnapshotText';

/** Drains at 400 msgs/s, so it is caught up at 16:40. The incident's target is 16:01. */
const LATE = {lag: 2_400_000, produceRate: 100, consumeRate: 500};

async function importSnapshots(...times) {
  const workspace = await openIncidentWorkspace();
  for (const seconds of times) {
    await workspace.importAt(seconds, formatSnapshotAt(seconds, [LATE]));
  }
  const getFinding = () => workspace.store.getQueries().getFinding(workspace.getGroup().id);
  return {...workspace, getFinding};
}

test('a group that is late only for its incident has an alert', async () => {
  const {getFinding} = await importSnapshots(0, 60, 3_000);

  expect(getFinding().alerts).toEqual(['missesIncidentTarget']);
});

test('a group that is late only for its incident has no drain points', async () => {
  const {getFinding} = await importSnapshots(0, 60, 3_000);

  expect(getFinding().risk.factors).toEqual(['noOwner']);
});

test('a later target changes the verdict and keeps the points', async () => {
  const {store, getGroup, getFinding} = await importSnapshots(0, 600);

  await changeIncidentTarget(store, getGroup().id, formatCaptureTime(7_200));

  expect(getFinding()).toMatchObject({
    recovery: {verdict: {state: {kind: 'meetsTarget'}}},
    risk: {factors: ['overTarget', 'noOwner']},
  });
});

test.each(['report', 'runbook'])('the %s judges a plan by the fixed target', async format => {
  const {store, getGroup, getWorkload} = await importSnapshots(0, 60, 3_000);
  await saveRecoveryPlan(store, getGroup().id, {
    ...getWorkload().currentPlan,
    perConsumerRate: 900,
  });
  await logDecision(store, getGroup().id, {disposition: 'accepted'});

  // 1,200,000 messages at 800 msgs/s take 25 min, and 11 min are left.
  expect(await exportText(store, format)).toContain('would miss the target by 14 min');
});

test('ending an incident that timed out drops its target and keeps its end', async () => {
  const {store, getGroup, getWorkload, setTime} = await importSnapshots(0, 60, 3_000);
  setTime(50_000);

  await endIncident(store, getGroup().id);

  expect(getWorkload()).toMatchObject({
    targetSeconds: 3_600,
    group: {incident: {end: {reason: 'timeout'}}},
  });
});
