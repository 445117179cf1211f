import {buildCreationContext} from '../../../../test/support/builders';
import {countFindings} from '../../../domain/findings/findings';
import {listWorkspaceFindings} from '../../../domain/findings/workspaceFindings';
import {createSampleWorkspaceData} from './sampleWorkspace';

const SAMPLE_COUNTS = countFindings(
  listWorkspaceFindings(createSampleWorkspaceData(buildCreationContext())),
);

test('covers every risk band', () => {
  expect(SAMPLE_COUNTS.bandCounts).toEqual({critical: 1, high: 2, medium: 6, low: 15});
});

test('has alerts', () => {
  expect(SAMPLE_COUNTS.alertCounts).toEqual({
    dataExpires: 1,
    singleReplica: 1,
    needsData: 2,
    unlinkedTopic: 1,
  });
});
