import {buildPlannerInput} from '../../../../test/support/plannerBuilders';
import {runTask} from '../../../tasks/runTask';
import {buildModel} from './buildModel';
import {assignLoadLimits, calculateLoadDemand} from './loadLimits';
import {calculateRackBound} from './lowerBound';

function calculateBound(fields) {
  const input = buildPlannerInput(fields);
  const model = runTask(buildModel(input));
  const demand = calculateLoadDemand(model);
  assignLoadLimits(model, input.goal, demand);
  return runTask(calculateRackBound(model, demand));
}

test('adds the copies that a rack lacks to those that relieve its full disk', () => {
  // Rack b lacks 20 bytes, and broker 3 is 5 above its limit of 85.
  const partitions = [
    [[1, 2], 20],
    [[1, 3], 45],
    [[2, 3], 45],
  ];

  expect(calculateBound({racks: 'aabb', partitions})).toBe(25);
});

test('counts no copy for a replica that a full disk can drop', () => {
  const partitions = [
    [[1, 2, 3], 40],
    [[1, 4], 50],
  ];

  expect(calculateBound({racks: 'aabb', partitions, replicationFactors: {orders: 2}})).toBe(0);
});
