import {buildAssumptions, buildGroup, buildTopic} from '../../test/support/builders';
import {createTopicFinding} from '../domain/findings/findings';
import {createFindingSearch, sortFindings} from './findingRows';

const FINDINGS = [
  {name: 'Orders.v1', owner: 'payments-team', peakMBps: 100},
  {name: 'audit', owner: 'Security', peakMBps: null},
  {name: 'orders.v2', owner: 'checkout-team', peakMBps: 9},
  {name: 'returns', owner: 'payments-team', peakMBps: 9},
].map(fields => createTopicFinding(buildTopic(fields), buildAssumptions(), false));

function listNames(findings) {
  return findings.map(finding => finding.name);
}

describe('createFindingSearch', () => {
  function listMatchingNames(searchText, band = null) {
    return listNames(createFindingSearch(FINDINGS)({searchText, band}));
  }

  test('matches a name in any letter case', () => {
    expect(listMatchingNames('ORDERS')).toEqual(['Orders.v1', 'orders.v2']);
  });

  test('matches an owner', () => {
    expect(listMatchingNames('security')).toEqual(['audit']);
  });

  test('matches the topic of a group', () => {
    const group = buildGroup({topicName: 'card.events'});
    const finding = {entityType: 'group', name: 'billing', owner: '', group};

    expect(createFindingSearch([finding])({searchText: 'card', band: null})).toEqual([finding]);
  });

  test('ignores whitespace around searchText', () => {
    expect(listMatchingNames(' returns ')).toEqual(['returns']);
  });

  test('does not match across the name and the owner', () => {
    expect(listMatchingNames('auditsec')).toEqual([]);
  });

  test('combines searchText with band', () => {
    expect(listMatchingNames('orders', 'medium')).toEqual(['Orders.v1']);
  });

  test('returns every finding for an empty filter', () => {
    expect(listMatchingNames('')).toHaveLength(4);
  });

  test.each([
    ['extends', {searchText: 'ord', band: null}],
    ['shortens', {searchText: 'orders.v1', band: null}],
    ['replaces', {searchText: 'audit', band: null}],
    ['clears the band of', {searchText: 'orders', band: 'medium'}],
  ])('finds every match when a filter %s the previous filter', (_relation, previousFilter) => {
    const searchFindings = createFindingSearch(FINDINGS);
    searchFindings(previousFilter);

    const matches = searchFindings({searchText: 'orders', band: null});

    expect(listNames(matches)).toEqual(['Orders.v1', 'orders.v2']);
  });
});

describe('sortFindings', () => {
  test.each([
    [false, ['orders.v2', 'returns', 'Orders.v1', 'audit']],
    [true, ['Orders.v1', 'orders.v2', 'returns', 'audit']],
  ])('sorts numbers stably with null last when isDescending is %s', (isDescending, expected) => {
    const sorted = sortFindings(FINDINGS, finding => finding.topic.peakMBps, isDescending);

    expect(listNames(sorted)).toEqual(expected);
  });

  test('sorts strings by code unit', () => {
    const sorted = sortFindings(FINDINGS, finding => finding.owner, false);

    expect(listNames(sorted)).toEqual(['audit', 'orders.v2', 'Orders.v1', 'returns']);
  });
});
