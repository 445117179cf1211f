import {buildCreationContext} from '../../../../test/support/builders';
import {analyzeCluster} from '../../../domain/cluster/analyzeCluster';
import {createClusterModel, indexPlacements} from '../../../domain/cluster/clusterModel';
import {findDiskStatus, getDiskFraction, isFillingSoon} from '../../../domain/cluster/diskStatus';
import {runTask} from '../../../tasks/runTask';
import {createSampleWorkspaceData} from './sampleWorkspace';

const DATA = createSampleWorkspaceData(buildCreationContext());
const ANALYSIS = runTask(
  analyzeCluster(createClusterModel(DATA, indexPlacements(DATA.placements))),
);

test('has one disk over the limit, which is not full yet', () => {
  const overLimitLoads = ANALYSIS.brokers.filter(load => getDiskFraction(load) > 0.85);

  expect(overLimitLoads.map(load => [load.broker.id, getDiskFraction(load) < 1])).toEqual([
    [4, true],
  ]);
});

test('alerts that a disk fills soon', () => {
  expect(isFillingSoon(findDiskStatus(ANALYSIS), ANALYSIS)).toBe(true);
});
