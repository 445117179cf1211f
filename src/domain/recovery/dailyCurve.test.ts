import {buildTopic, TEST_TIMESTAMP} from '../../../test/support/builders';
import {buildAssignmentSnapshot, buildEstimate} from '../../../test/support/recoveryBuilders';
import {
  buildHourlyMeans,
  buildTraffic,
  buildTrafficSummary,
} from '../../../test/support/trafficBuilders';
import {describeVerdict} from '../../presentation/recovery/verdictText';
import {runTask} from '../../tasks/runTask';
import {calculateGroupRisk} from '../findings/risk';
import {alignTopicCurves} from '../traffic/topicCurves';
import {sampleTotalLag} from './lagCurve';
import {suggestRecoveryPlans} from './suggestions';
import {summarizeEstimate} from './summarizeRecovery';

const HOUR = 3_600;

// 3,000 msgs/s from 08:00 to 20:00, and 1,000 otherwise.
const TRAFFIC = buildTraffic({messagesIn: buildTrafficSummary()});

/** A lag of 3,600,000 and 4 consumers, measured at `time` UTC. */
function estimateAt(time, groupOverrides, topicOverrides = {}) {
  const snapshots = [
    buildAssignmentSnapshot([...'aabbccdd'], {capturedAt: `2027-01-09T${time}:00.000Z`}),
  ];
  return buildEstimate({snapshots, ...groupOverrides}, {traffic: TRAFFIC, ...topicOverrides});
}

test('the morning traffic makes a recovery late that a constant rate would finish in time', () => {
  // 10 min at 2,500 msgs/s, then 70 min at 500, against 24 min.
  const {verdict} = estimateAt('07:50', {perConsumerRate: 875});

  expect(verdict).toMatchObject({
    state: {kind: 'missesTarget'},
    drain: {drainSeconds: 4_800},
    curve: {constantDrain: {drainSeconds: 1_440}},
  });
});

test('scales the measured rate instead of using the rates of the curve', () => {
  // 30 min at 2,000 − 500 msgs/s, then 30 min at 2,000 − 1,500.
  expect(estimateAt('07:30', {produceRate: 500}).verdict.drain.drainSeconds).toBeCloseTo(HOUR);
});

test('keeps the rate constant when the group does not follow the curve', () => {
  const {verdict} = estimateAt('07:50', {perConsumerRate: 875, followsDailyCurve: false});

  expect(verdict).toMatchObject({drain: {drainSeconds: 1_440}, curve: null});
});

test('a typed lag has no time of day, so it follows no curve', () => {
  expect(buildEstimate({}, {traffic: TRAFFIC}).verdict.curve).toBeNull();
});

test('a curve with a missing hour is not followed', () => {
  const traffic = buildTraffic({messagesIn: buildTrafficSummary(buildHourlyMeans(3_000, null))});

  expect(estimateAt('09:00', {}, {traffic}).verdict.curve).toBeNull();
});

test('is not green when only the expected fall in traffic meets the target', () => {
  const {verdict} = estimateAt('19:50', {perConsumerRate: 875, produceRate: 3_000});

  expect(verdict).toMatchObject({
    state: {kind: 'dependsOnCurve'},
    drain: {drainSeconds: expect.closeTo(1_920)},
  });
});

test('a lag that grows now is scored as never draining, although the night drains it', () => {
  const estimate = estimateAt('19:50', {perConsumerRate: 700, produceRate: 3_000});

  expect(calculateGroupRisk(summarizeEstimate(estimate), 'billing-team').score).toBe(80);
});

test('the verdict of a lag that grows now says so', () => {
  const {verdict} = estimateAt('15:00', {perConsumerRate: 700, produceRate: 3_000});

  expect(describeVerdict(verdict)).toContain('Lag grows by 200 msgs/s for now.');
});

test('a lag that grows now gets a fix that needs no fall in traffic', () => {
  const estimate = estimateAt('19:50', {perConsumerRate: 700, produceRate: 3_000});

  const suggestions = runTask(suggestRecoveryPlans(estimate, 100));

  // (3,000 msgs/s + 3,600,000 ÷ 3,600 s) ÷ 4 consumers.
  expect(suggestions.find(({field}) => field === 'perConsumerRate').plan.perConsumerRate).toBe(
    1_000,
  );
});

test('is not green when the consumers fall behind again', () => {
  expect(estimateAt('06:00', {}).verdict.state).toEqual({
    kind: 'fallsBehindAgain',
    overloadSeconds: 2 * HOUR,
  });
});

test('a throttle holds when the traffic rises', () => {
  expect(estimateAt('07:50', {proposedProduceRate: 800}).verdict.drain.drainSeconds).toBeCloseTo(
    3_000,
  );
});

test('a throttle does not lower traffic that has fallen below it', () => {
  // 10 min at 2,000 − 1,500 msgs/s, then 55 min at 2,000 − 1,000.
  const {verdict} = estimateAt('19:50', {produceRate: 3_000, proposedProduceRate: 1_500});

  expect(verdict.drain.drainSeconds).toBeCloseTo(3_900);
});

test('finds the expiry that the morning traffic causes', () => {
  // At 08:25 it reads what was written at 08:00. The age then grows by a third of a second each second.
  const {expiry} = estimateAt('07:50', {}, {retentionHours: 2}).verdict;

  expect(expiry.deadlineSeconds).toBeCloseTo((35 + 3 * 95) * 60);
});

test('the lag in the chart follows the curve', () => {
  expect(sampleTotalLag(estimateAt('07:30', {}).loads, 1_800, 2)).toEqual([
    3_600_000, 1_800_000, 3_600_000,
  ]);
});

test('shifts a curve from another zone to the clock of the first', () => {
  const tokyoTraffic = buildTraffic({
    messagesIn: buildTrafficSummary(buildHourlyMeans(), {timeZone: 'Asia/Tokyo'}),
  });
  const topics = [
    buildTopic({traffic: TRAFFIC}),
    buildTopic({name: 'tokyo', traffic: tokyoTraffic}),
  ];

  const {rates} = alignTopicCurves(topics, Date.parse(TEST_TIMESTAMP)).curvesByTopicName.get(
    'tokyo',
  );

  expect([rates[22], rates[23], rates[10], rates[11]]).toEqual([1_000, 3_000, 3_000, 1_000]);
});
