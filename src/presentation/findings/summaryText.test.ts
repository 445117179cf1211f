import {
  buildGroup,
  buildTopic,
  buildWorkspaceData,
  TEST_TIMESTAMP,
} from '../../../test/support/builders';
import {buildStalledSnapshots} from '../../../test/support/recoveryBuilders';
import {countFindings} from '../../domain/findings/findings';
import {listWorkspaceFindings} from '../../domain/findings/workspaceFindings';
import {
  describeAttentionCount,
  describeClearReview,
  formatSegments,
  listSummarySegments,
  listUrgentAlerts,
} from './summaryText';

function listFindings(...groupOverrides) {
  const groups = groupOverrides.map((overrides, index) =>
    buildGroup({id: `group-${index}`, groupId: `group-${index}`, ...overrides}),
  );
  return listWorkspaceFindings(
    buildWorkspaceData({topics: [buildTopic({retentionHours: 6})], groups}),
  );
}

function listAlertTexts(findings) {
  return listUrgentAlerts(findings, new Date(TEST_TIMESTAMP)).map(
    alert => `${alert.title}: ${alert.findings.map(({name}) => name)}`,
  );
}

const MIXED_COUNTS = countFindings(
  listFindings({produceRate: 3_000}, {consumers: 7, lag: 7_200_000}, {lag: null}),
);

test('counts records that only lack data apart from those that need attention', () => {
  expect([MIXED_COUNTS.attentionCount, describeAttentionCount(MIXED_COUNTS, 4)]).toEqual([
    2,
    'of 4 need attention · 1 lacks data',
  ]);
});

test('puts each record in one segment', () => {
  expect(formatSegments(listSummarySegments(MIXED_COUNTS))).toBe(
    '1 critical · 1 alert only · 1 low · 1 lacks data',
  );
});

test('leads the expiry alert with the earliest deadline', () => {
  const findings = listFindings({produceRate: 3_000}, {produceRate: 3_000, lag: 57_600_000});

  expect(listAlertTexts(findings)).toEqual(['Unread data expires in 2 h: group-1,group-0']);
});

test('names the partition of a single stall', () => {
  const findings = listFindings({produceRate: 0, snapshots: buildStalledSnapshots(3)});

  expect(listAlertTexts(findings)).toEqual(['Partition 3 is stalled: group-0']);
});

test('does not say that nothing needs attention while a group needs a later snapshot', () => {
  const findings = listFindings({}).map(finding =>
    finding.entityType === 'group' ? {...finding, alerts: ['needsSnapshot']} : finding,
  );

  expect(describeClearReview(countFindings(findings))).toBe('1 group needs a later snapshot');
});
