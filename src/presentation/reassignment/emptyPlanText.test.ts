import {buildPlacedRecords, planRecords} from '../../../test/support/reassignmentWorkspace';
import {DEFAULT_GOAL} from '../../domain/reassignment/goals';
import {listEmptyPlanCaveats} from './emptyPlanText';

const EVEN_TOPIC = {
  replicas: [
    [1, 2],
    [2, 1],
  ],
  sizeGB: 100,
};
/** One broker leads the large partition, and the other the three small ones. */
const UNEVEN_TOPIC = {
  replicas: [[1], [2], [2], [2]],
  placement: {partitionSizes: [300e9, 100e9, 100e9, 100e9]},
};

function buildRecords(topic, clusterFields = {}) {
  return buildPlacedRecords([null, null], {orders: topic}, clusterFields);
}

function listCaveats(records, goalFields = {}, platform = 'kafka') {
  const result = planRecords(records, goalFields);
  expect(result.plan.batches).toEqual([]);
  return listEmptyPlanCaveats(result, {...DEFAULT_GOAL, ...goalFields}, platform);
}

test('has no caveat for a cluster that meets the goal', () => {
  expect(listCaveats(buildRecords(EVEN_TOPIC))).toEqual([]);
});

test('says that uneven leaders stay', () => {
  expect(listCaveats(buildRecords(UNEVEN_TOPIC))).toEqual([
    expect.stringContaining('leaders stay at 1 to 3 per broker'),
  ]);
});

test('asks for an election when the preferred leaders are even but do not lead', () => {
  expect(listCaveats(buildRecords({...EVEN_TOPIC, placement: {leaders: [1, 1]}}))).toEqual([
    expect.stringMatching(/^1 partition is not led .* Run a preferred leader election/),
  ]);
});

test('omits leaders when the goal does not balance them', () => {
  expect(listCaveats(buildRecords(UNEVEN_TOPIC), {balancesLeaders: false})).toEqual([]);
});

test('omits leaders on Redpanda', () => {
  expect(listCaveats(buildRecords(UNEVEN_TOPIC), {}, 'redpanda')).toEqual([]);
});

test('says that disks of unknown size are not checked', () => {
  expect(listCaveats(buildRecords(EVEN_TOPIC, {diskBytes: null}), {diskGoal: 'relieve'})).toEqual([
    'Disk space is not checked. Enter the disk size in the cluster settings.',
  ]);
});

test('says that disks are not checked without partition sizes', () => {
  expect(listCaveats(buildRecords({...EVEN_TOPIC, sizeGB: undefined}))).toEqual([
    'Disk space is not checked. Import the log directories.',
  ]);
});

test('names an added broker that stays empty', () => {
  const goalFields = {addedBrokers: [{id: 7, rack: null}], diskGoal: 'relieve'};

  expect(listCaveats(buildRecords(EVEN_TOPIC), goalFields)).toEqual([
    'Nothing goes to broker 7. Choose Balance under Disks.',
  ]);
});

test('names a fenced broker', () => {
  const records = buildRecords(EVEN_TOPIC);
  records.clusters[0].brokers[1].isFenced = true;

  expect(listCaveats(records)).toEqual(['Fenced or out of sync, and left out: broker 2.']);
});
