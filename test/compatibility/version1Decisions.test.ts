import {buildChangePlan} from '../../src/domain/decisions/changePlan';
import {saveDispositions} from '../../src/store/commands/decisions';
import {exportText, listLoggedStatuses} from '../support/decisionActions';
import {openVersion1Database, restoreVersion1Json} from '../support/version1Database';

function findByTitle(decisions, titlePrefix, disposition) {
  return decisions.find(
    decision => decision.title.startsWith(titlePrefix) && decision.disposition === disposition,
  );
}

describe.each([
  ['database', openVersion1Database],
  ['workspace JSON', restoreVersion1Json],
])('overlapping decisions in a version 1 %s', (_description, openStore) => {
  let store;
  beforeAll(async () => {
    store = await openStore('overlapping-decisions');
  });

  test.each([
    ['orders', 'deferred'],
    ['orders-sync', 'accepted'],
    ['payments', 'rejected'],
    ['payments-sync', 'accepted'],
    ['refunds', 'rejected'],
    ['shipments', 'rejected'],
    ['shipments-sync', 'undecided'],
    ['invoices', 'proposed'],
    ['returns', 'undecided'],
  ])('the change to %s is %s', (entityName, expectedStatus) => {
    const plan = buildChangePlan(store.getQueries().getResidentData());

    expect(plan.find(({change}) => change.entityName === entityName).status).toBe(expectedStatus);
  });

  test.each([
    ['Scale payments-sync', ['accepted', 'superseded']],
    ['Raise shipments', ['superseded']],
    ['Raise returns', ['outdated']],
    ['Raise coupons', ['applied']],
    ['Raise reviews', ['entityRemoved']],
  ])('the accepted "%s" has the statuses %j', (titlePrefix, expectedStatuses) => {
    const {id} = findByTitle(store.getQueries().listDecisions(), titlePrefix, 'accepted');

    expect(listLoggedStatuses(store, id)).toEqual(expectedStatuses);
  });

  test('no partition increase has a command', async () => {
    expect(await exportText(store, 'runbook')).not.toContain('--alter');
  });
});

test("a topic's deferral withholds the command even if it was logged before the group's acceptance", async () => {
  const store = await restoreVersion1Json('overlapping-decisions', ({decisions}) => {
    findByTitle(decisions, 'Raise orders', 'deferred').createdAt = '2020-01-01T00:00:00.000Z';
  });

  expect(await exportText(store, 'runbook')).not.toContain('--alter');
});

test('the drafted text of an open decision states its present value once it is accepted', async () => {
  const store = await restoreVersion1Json('overlapping-decisions', ({topics}) => {
    topics.find(({name}) => name === 'invoices').proposedPartitions = 40;
  });
  const {id} = findByTitle(store.getQueries().listDecisions(), 'Scale invoices-sync', 'proposed');

  await saveDispositions(store, {recordIds: [id], disposition: 'accepted', owner: 'sre-team'});

  expect(store.getQueries().getDecision(id)).toMatchObject({
    disposition: 'accepted',
    title: 'Scale invoices-sync to 6 consumers and 40 partitions',
  });
});

test('an accepted throttle on one topic of a merged group stays on that topic', async () => {
  const store = await restoreVersion1Json('multi-topic-groups', ({decisions}) => {
    const decision = findByTitle(decisions, 'Throttle producers of views', 'proposed');
    const {entityType, entityId, createdAt} = decision;
    Object.assign(decision, {
      disposition: 'accepted',
      owner: 'sre-team',
      decidedAt: createdAt,
      decidedChanges: [
        {entityType, entityId, field: 'produceRate', currentValue: 1_000, proposedValue: 700},
      ],
    });
  });

  expect((await exportText(store, 'runbook')).match(/^## Step.*/gm)).toEqual([
    '## Step 1: Throttle the producers of `views` to 700 msgs/s',
  ]);
});
