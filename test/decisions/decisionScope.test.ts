import {listDependencies} from '../../src/domain/decisions/decisionScope';
import {createMissingDecisions} from '../../src/store/commands/decisions';
import {exportText, logDecision, setDisposition} from '../support/decisionActions';
import {getDecision, openStore} from './proposalStore';

const ACCEPTED = {disposition: 'accepted'};
const PLAN_ORIGINS = [{field: 'partitions', proposedValue: 12, groupRecordId: 'group-1'}];

describe('a topic and its group, each with a decision', () => {
  test.each([
    [
      [
        ['group-1', 'accepted'],
        ['topic-1', 'deferred'],
      ],
      false,
    ],
    [
      [
        ['topic-1', 'rejected'],
        ['group-1', 'accepted'],
      ],
      false,
    ],
    [
      [
        ['topic-1', 'accepted'],
        ['group-1', 'rejected'],
      ],
      true,
    ],
  ])('after %j, the runbook has --alter: %p', async (dispositions, expected) => {
    const store = await openStore();
    await createMissingDecisions(store);

    for (const [entityId, disposition] of dispositions) {
      await setDisposition(
        store,
        store.getQueries().listEntityDecisions(entityId)[0].id,
        disposition,
      );
    }

    expect((await exportText(store, 'runbook')).includes('--alter')).toBe(expected);
  });

  test("the group's figures ignore a partition increase that is not accepted", async () => {
    const store = await openStore();

    const recordId = await logDecision(store, 'group-1');

    // 3,600,000 ÷ (6 × 500 − 1,000) on 6 partitions. On 12 it would take 60 min.
    expect(getDecision(store, recordId).rationale).toContain('Afterwards: Drains in 30 min.');
  });
});

describe("a partition increase from a group's recovery plan", () => {
  test("belongs to the group's decision", async () => {
    const store = await openStore({topic: {proposalOrigins: PLAN_ORIGINS}});

    await createMissingDecisions(store);

    expect(store.getQueries().listDecisions()).toMatchObject([
      {title: 'Scale billing-sync to 6 consumers and 12 partitions'},
    ]);
  });

  test('is a dependency when another decision holds it', async () => {
    const store = await openStore({topic: {proposalOrigins: PLAN_ORIGINS}});
    const topicDecisionId = await logDecision(store, 'topic-1', {disposition: 'deferred'});

    const recordId = await logDecision(store, 'group-1', ACCEPTED);

    expect(listDependencies(getDecision(store, recordId), [], store.getQueries())).toMatchObject([
      {status: 'deferred', decision: {id: topicDecisionId}},
    ]);
  });
});
