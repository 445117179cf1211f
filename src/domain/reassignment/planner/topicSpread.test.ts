import {buildPlannerInput, repeatPartition} from '../../../../test/support/plannerBuilders';
import {runTask} from '../../../tasks/runTask';
import {buildModel} from './buildModel';
import {assignLoadLimits, calculateLoadDemand} from './loadLimits';
import {calculateSkewChange, calculateTotalSkew} from './topicSpread';

/** Rack a has 4 and 1 replicas of 10 bytes, with an even count of 3. Rack b has 2 and 0, with 1. */
function buildSkewedModel() {
  const input = buildPlannerInput({
    racks: 'aabb',
    partitions: [...repeatPartition(4, [[1], 10]), [[2], 10], ...repeatPartition(2, [[3], 10])],
  });
  const model = runTask(buildModel(input));
  assignLoadLimits(model, input.goal, calculateLoadDemand(model));
  return model;
}

test('sums the replicas above the even count of each rack', () => {
  expect(runTask(calculateTotalSkew(buildSkewedModel()))).toBe(20);
});

test.each([
  ['within a rack, off an excess', 1, 2, -10],
  ['within a rack, onto an excess', 2, 1, 10],
  ['that lowers the even count of the rack it leaves', 2, 3, 10],
  ['that raises the even count of the rack it enters', 1, 4, -10],
])('calculates the skew change of a move %s', (_, sourceId, destinationId, expectedChange) => {
  const {brokers, partitions} = buildSkewedModel();
  const source = brokers[sourceId - 1];
  const partition = partitions.find(({replicas}) => replicas.includes(source));

  expect(calculateSkewChange({partition, source, destination: brokers[destinationId - 1]})).toBe(
    expectedChange,
  );
});
