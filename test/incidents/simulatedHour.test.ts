import {saveIncidentNote} from '../../src/store/commands/incidents';
import {saveRecoveryPlan} from '../../src/store/commands/saveRecoveryPlan';
import {logDecision} from '../support/decisionActions';
import {formatEvents, openIncidentWorkspace} from '../support/incidentActions';
import {formatCaptureTime} from '../support/mergeSnapshotText';
import {createGroupSimulation} from '../support/simulateGroup';

const PARTITION_COUNTS = {orders: 12, payments: 6, refunds: 3, returns: 3};
const MEMBER_RATES = [600, 585, 610, 595, 605, 590, 615, 600];

/** Four topics with uneven partitions, assigned round robin, and commits every 5 s. */
function createCheckoutSimulation() {
  const members = MEMBER_RATES.map(rate => ({rate, commitPhase: 0}));
  const partitions = Object.entries(PARTITION_COUNTS)
    .flatMap(([topic, count]) => Array.from({length: count}, (_, number) => ({topic, number})))
    .map((partition, index) => ({
      ...partition,
      owner: index % 4,
      lag: 240_000 + 9_000 * (index % 7),
      produceRate: 80 + 5 * (index % 5),
    }));
  return {members, ...createGroupSimulation(members, partitions, 5)};
}

/** Scales from 4 to 8 consumers at minute 6, and restarts all of them during minute 24. */
async function followIncident() {
  const workspace = await openIncidentWorkspace();
  const {store, getGroup, setTime} = workspace;
  const simulation = createCheckoutSimulation();
  const progressByMinute = {};
  let elapsedSeconds = 0;
  let memberPrefix = 'member-';

  function advanceTo(seconds) {
    simulation.advanceTime(seconds - elapsedSeconds);
    elapsedSeconds = seconds;
    setTime(seconds);
  }

  async function importSnapshot(minute) {
    advanceTo(minute * 60);
    await workspace.importAt(
      minute * 60 + 10,
      simulation.printSnapshot().replaceAll('member-', memberPrefix),
    );
    progressByMinute[minute] = await workspace.loadProgress();
  }

  await importSnapshot(0);
  await importSnapshot(1);
  advanceTo(120);
  await saveRecoveryPlan(store, getGroup().id, {
    ...workspace.getWorkload().currentPlan,
    consumerCount: 8,
  });
  advanceTo(180);
  await logDecision(store, getGroup().id, {disposition: 'accepted'});
  advanceTo(360);
  simulation.partitions.forEach((partition, index) => (partition.owner = index % 8));
  await importSnapshot(10);
  await importSnapshot(20);
  await importSnapshot(20);

  advanceTo(24 * 60);
  await saveIncidentNote(store, getGroup().id, 'Restarting with a larger heap');
  simulation.members.forEach(member => (member.rate = 0));
  advanceTo(24 * 60 + 30);
  simulation.members.forEach((member, index) => (member.rate = MEMBER_RATES[index]));
  memberPrefix = 'restarted-';
  await importSnapshot(30);
  await importSnapshot(45);

  while (!simulation.isDrained()) {
    advanceTo(elapsedSeconds + 5);
  }
  return {
    progressByMinute,
    finishSeconds: elapsedSeconds,
    timeline: await workspace.loadTimeline(),
  };
}

let incident;

beforeAll(async () => {
  incident = await followIncident();
});

test('the simulation takes about an hour', () => {
  expect(Math.abs(incident.finishSeconds - 3_600)).toBeLessThan(600);
});

test.each([20, 45])('predicts the remaining time within 5%% at minute %d', minute => {
  const remainingSeconds = incident.finishSeconds - minute * 60;

  const {drainSeconds} = incident.progressByMinute[minute].forecast;

  expect(Math.abs(drainSeconds / remainingSeconds - 1)).toBeLessThan(0.05);
});

test('has no forecast from the snapshot that follows the restart', () => {
  expect(incident.progressByMinute[30].forecast).toBeNull();
});

test('keeps the target at 60 min after the first estimate', () => {
  const targets = [1, 10, 20, 30, 45].map(
    minute => incident.progressByMinute[minute].incident.targetAt,
  );

  expect(new Set(targets)).toEqual(new Set([formatCaptureTime(61 * 60)]));
});

test('is behind a plan that was carried out five minutes after its snapshot', () => {
  expect(incident.progressByMinute[20].status.title).toMatch(
    /^On target, \d+ min behind the plan$/,
  );
});

test('has every event once on the timeline', () => {
  const titles = formatEvents(incident.timeline.events).map(title =>
    title.replace(/Lag .*/, 'Lag'),
  );

  expect(titles).toEqual([
    '15:00 Lag',
    '15:01 Lag',
    '15:02 Plan saved',
    '15:03 Decision accepted',
    '15:10 Lag',
    '15:10 4 → 8 consumers',
    '15:20 Lag',
    '15:24 Note',
    '15:30 Lag',
    '15:30 8 consumers restarted',
    '15:45 Lag',
  ]);
  expect(incident.timeline.otherEvents).toEqual([]);
});
