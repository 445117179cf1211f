import {buildMeasuredGroup, estimateImportedGroup} from '../../../test/support/mergeSnapshotText';
import {buildEstimate, buildStalledSnapshots} from '../../../test/support/recoveryBuilders';
import {estimateRecovery} from '../../domain/recovery/estimateRecovery';
import {describeVerdict, formatVerdict} from './verdictText';

test.each([
  ['60 min', {}],
  ['Never', {produceRate: 3_000}],
  ['No lag', {lag: 0}],
  ['Stalled', {snapshots: buildStalledSnapshots(3)}],
  ['No consumers', {consumers: 0}],
  ['At least 4 h', {partitionLags: {0: 3_600_000, 1: null}}],
  ['Unknown', {lag: 0, partitionLags: {0: 0, 1: null}}],
  ['Unknown', {lag: null}],
])('the figure is "%s" for %j', (expectedFigure, groupOverrides) => {
  expect(formatVerdict(buildEstimate(groupOverrides).verdict).figure).toBe(expectedFigure);
});

test('the title of a plan says that it is one', () => {
  expect(formatVerdict(buildEstimate({proposedConsumers: 8}).verdict).title).toBe(
    'This plan would meet the target',
  );
});

test('a group that keeps up with over 10 s of lag states that lag', () => {
  const group = buildMeasuredGroup([{lag: 4_600, produceRate: 100, consumeRate: 100}], 1_800);

  expect(describeVerdict(estimateImportedGroup(group).verdict)).toBe(
    'Keeping up. At most 46 s behind.',
  );
});

test('a small lag in two close snapshots claims no trend, and names the next snapshot', () => {
  const group = buildMeasuredGroup([{lag: 4_600, produceRate: 100, consumeRate: 110}]);

  expect(formatVerdict(estimateImportedGroup(group).verdict)).toMatchObject({
    figure: 'Small lag',
    title: 'At most 40 s behind',
    message: 'Commit timing or a slight overload. Take a snapshot 25 min after the last.',
    tone: 'neutral',
  });
});

test.each([
  [50, 'Never drains. Lag grows by 50 msgs/s on some partitions.'],
  [100, 'Never drains. Lag cannot fall on some partitions.'],
])('a member of %d msgs/s beside one that drains reads "%s"', (consumeRate, expectedText) => {
  const group = buildMeasuredGroup([
    {member: 1, lag: 120_000, produceRate: 100, consumeRate: 900},
    {member: 2, lag: 120_000, produceRate: 100, consumeRate},
  ]);

  expect(describeVerdict(estimateImportedGroup(group).verdict)).toBe(expectedText);
});

test('the drain time of a group with a possible stall is conditional', () => {
  const group = buildMeasuredGroup([
    {lag: 228_000, produceRate: 100, consumeRate: 900},
    {lag: 234_000, produceRate: 100, consumeRate: 0},
  ]);

  expect(describeVerdict(estimateImportedGroup(group).verdict)).toBe(
    'Drains in 10 min if nothing is stalled. Partition 1 may be stalled.',
  );
});

test('a verdict that commit timing decides gives a minimum time, and names the next snapshot', () => {
  // At best it reads 600 msgs/s, and 477,500 messages are unread.
  const partition = {
    member: 'app-StreamThread-1',
    lag: 500_000,
    produceRate: 300,
    consumeRate: 400,
  };

  const {verdict} = estimateImportedGroup(buildMeasuredGroup([partition], 45));

  expect(formatVerdict(verdict)).toMatchObject({
    figure: 'At least 26.5 min',
    title: 'Too early to tell',
    message: 'Too few commits for an exact rate. Take a snapshot 10 min after the last.',
  });
});

test('a member that falls behind makes the time of the others a minimum', () => {
  const group = buildMeasuredGroup([
    {member: 1, lag: 264_000, produceRate: 100, consumeRate: 500},
    {member: 2, lag: 2_000, produceRate: 100, consumeRate: 70},
  ]);

  expect(describeVerdict(estimateImportedGroup(group).verdict)).toBe(
    'Too early to tell. Needs at least 10 min.',
  );
});

test('a group that keeps up does not miss a target that has passed', () => {
  const group = buildMeasuredGroup([{lag: 200, produceRate: 100, consumeRate: 100}]);
  const {workload, plan} = estimateImportedGroup(group);

  const {verdict} = estimateRecovery({...workload, targetSeconds: -120}, plan);

  expect(describeVerdict(verdict)).toBe('Keeping up.');
});
