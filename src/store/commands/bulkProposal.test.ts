import {buildTopics} from '../../../test/support/decisionBuilders';
import {openTestWorkspace, reopenWorkspace} from '../../../test/support/testWorkspace';
import {saveBulkProposal} from './bulkProposal';

const topics = buildTopics(2, {partitions: 6});

test('stores proposals for topicIds only', async () => {
  const {store, services} = await openTestWorkspace({topics});

  await saveBulkProposal(store, {topicIds: ['topic-2'], logsDecisions: false});

  const findings = (await reopenWorkspace(services)).getQueries().listTopicFindings();
  expect(findings.map(({topic}) => topic.proposedPartitions)).toEqual([null, 8]);
});

test('logs no decision when logsDecisions is false', async () => {
  const {store} = await openTestWorkspace({topics});

  await saveBulkProposal(store, {topicIds: ['topic-1'], logsDecisions: false});

  expect(store.getQueries().listDecisions()).toEqual([]);
});

test("logs a proposed decision with the topic's owner when logsDecisions is true", async () => {
  const {store} = await openTestWorkspace({topics});

  await saveBulkProposal(store, {topicIds: ['topic-1'], logsDecisions: true});

  expect(store.getQueries().listDecisions()).toMatchObject([
    {
      title: 'Raise events.1 to 8 partitions',
      entityId: 'topic-1',
      disposition: 'proposed',
      owner: 'payments-team',
    },
  ]);
});

test('a repeated call logs no second decision', async () => {
  const {store} = await openTestWorkspace({topics});
  const options = {topicIds: ['topic-1'], logsDecisions: true};

  await Promise.all([saveBulkProposal(store, options), saveBulkProposal(store, options)]);

  expect(store.getQueries().listDecisions()).toHaveLength(1);
});
