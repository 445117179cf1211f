import {buildDecision, WORKSPACE_ID} from '../../../test/support/builders';
import {buildChange, buildDecisionOn, buildLookup} from '../../../test/support/decisionBuilders';
import {applyDecisionEdit, decisionFieldsSchema} from './decisionRules';

const LATER_TIMESTAMP = '2027-01-10T03:00:00.000Z';
const lookup = buildLookup({topic: {proposedPartitions: 12}});

const CONTEXT = {
  workspaceId: WORKSPACE_ID,
  lookup,
  timestamp: LATER_TIMESTAMP,
  createId: () => 'id-1',
};

function changeDisposition(storedDisposition, disposition, owner = 'platform-team') {
  const storedDecision = buildDecisionOn([buildChange('partitions', 8, 12)], {
    disposition: storedDisposition,
  });
  return applyDecisionEdit(
    {storedDecision, fields: {...storedDecision, disposition, owner}},
    CONTEXT,
  )[0];
}

test('a new decision takes its id and createdAt from the context', () => {
  const [decision] = applyDecisionEdit({fields: buildDecision()}, CONTEXT);

  expect(decision).toMatchObject({id: 'id-1', createdAt: LATER_TIMESTAMP});
});

test.each([
  ['proposed', 'accepted'],
  ['proposed', 'rejected'],
  ['proposed', 'deferred'],
  ['deferred', 'proposed'],
  ['deferred', 'accepted'],
  ['deferred', 'rejected'],
])('a decision moves from %s to %s', (storedDisposition, disposition) => {
  expect(changeDisposition(storedDisposition, disposition).disposition).toBe(disposition);
});

describe.each(['accepted', 'rejected'])('disposition %s', disposition => {
  test('is final', () => {
    expect(() => changeDisposition(disposition, 'proposed')).toThrow('decision is final');
  });

  test('sets decidedAt', () => {
    expect(changeDisposition('proposed', disposition).decidedAt).toBe(LATER_TIMESTAMP);
  });

  test("stores the entity's changes", () => {
    expect(changeDisposition('proposed', disposition).entries).toEqual([
      {change: buildChange('partitions', 8, 12), outcome: null},
    ]);
  });
});

test('deferring sets no decidedAt', () => {
  expect(changeDisposition('proposed', 'deferred').decidedAt).toBeNull();
});

test.each(['accepted', 'rejected', 'deferred'])('disposition %s requires an owner', disposition => {
  expect(() => changeDisposition('proposed', disposition, ' ')).toThrow('owner is required');
});

describe('decisionFieldsSchema', () => {
  test('accepts a proposed decision without an owner', () => {
    expect(decisionFieldsSchema.safeParse(buildDecision()).success).toBe(true);
  });

  test('trims the title and the owner', () => {
    const fields = decisionFieldsSchema.parse(
      buildDecision({title: ' Scale ', owner: ' sre-team '}),
    );

    expect(fields).toMatchObject({title: 'Scale', owner: 'sre-team'});
  });

  test.each([
    ['title', 'Enter a title.', {title: '  '}],
    ['title', 'Title must be at most 120 characters.', {title: 'x'.repeat(121)}],
    ['owner', 'Enter an owner to accept, reject or defer.', {disposition: 'accepted'}],
  ])('reports on %s: "%s"', (fieldName, message, overrides) => {
    const {error} = decisionFieldsSchema.safeParse(buildDecision(overrides));

    expect(error.issues).toMatchObject([{path: [fieldName], message}]);
  });

  test('reports a missing title and a missing owner together', () => {
    const {error} = decisionFieldsSchema.safeParse(
      buildDecision({title: '', disposition: 'accepted'}),
    );

    expect(error.issues).toMatchObject([{path: ['title']}, {path: ['owner']}]);
  });
});
