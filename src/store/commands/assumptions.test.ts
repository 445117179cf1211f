import {buildGroup, buildTopic} from '../../../test/support/builders';
import {openTestWorkspace, reopenWorkspace} from '../../../test/support/testWorkspace';
import {DEFAULT_ASSUMPTIONS} from '../../domain/schemas';
import {saveAssumptions} from './assumptions';

test.each([
  ['topic-1', {growthPercent: 50}, 40],
  ['group-1', {recoveryTargetMinutes: 30}, 30],
])('rescores %s under %j', async (recordId, values, expectedScore) => {
  const {store} = await openTestWorkspace({topics: [buildTopic()], groups: [buildGroup()]});

  await saveAssumptions(store, {...DEFAULT_ASSUMPTIONS, ...values});

  expect(store.getQueries().getFinding(recordId).risk.score).toBe(expectedScore);
});

test('keeps a stored topic that exceeds a lowered maxPartitionsPerTopic', async () => {
  const {store, services} = await openTestWorkspace({topics: [buildTopic()]});

  await saveAssumptions(store, {...DEFAULT_ASSUMPTIONS, maxPartitionsPerTopic: 4});

  expect((await reopenWorkspace(services)).getQueries().getTopic('topic-1')).toEqual(buildTopic());
});
