import {buildDecision} from '../../../test/support/builders';
import {countDecisions, createDecisionSearchIndex, filterDecisions} from './decisionLog';

const decisions = [
  buildDecision({id: 'proposed', title: 'Add a Replica'}),
  buildDecision({id: 'deferred', disposition: 'deferred', owner: 'security-team'}),
  buildDecision({
    id: 'accepted',
    disposition: 'accepted',
    entityType: 'group',
    entityId: 'group-1',
    entityName: 'billing-sync',
  }),
  buildDecision({id: 'rejected', disposition: 'rejected', owner: 'security-team'}),
];

test('counts proposed and deferred decisions as open', () => {
  expect(countDecisions(decisions)).toEqual({open: 2, accepted: 1, rejected: 1});
});

test.each([
  ['category', {category: 'open'}, ['proposed', 'deferred']],
  ['title, ignoring case and outer whitespace', {searchText: ' rEPLICA '}, ['proposed']],
  ['entity name', {searchText: 'billing'}, ['accepted']],
  ['owner', {searchText: 'security'}, ['deferred', 'rejected']],
  ['category and search text together', {searchText: 'security', category: 'open'}, ['deferred']],
])('filters by %s', (_criterion, filter, expectedIds) => {
  const searchIndex = createDecisionSearchIndex(decisions);

  const matches = filterDecisions(searchIndex, {searchText: '', category: null, ...filter});

  expect(matches.map(decision => decision.id)).toEqual(expectedIds);
});
