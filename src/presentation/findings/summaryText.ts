import {URGENT_ALERTS} from '../../domain/findings/alerts';
import type {Alert} from '../../domain/findings/alerts';
import type {Finding, FindingCounts} from '../../domain/findings/findings';
import {describeHealthAlert} from '../cluster/healthText';
import {formatCount, formatNumber} from '../formatting';
import type {Tone} from '../palette';
import {describeExpiry, getSecondsToExpiry} from '../recovery/timeText';
import {formatVerdict} from '../recovery/verdictText';
import {ALERT_DETAILS} from './findingLabels';

/** Each record is in exactly one segment. */
export type SummarySegment = {count: number; label: string; tone: Tone; needsAttention: boolean};

/** One kind of alert, with the records that have it, most urgent first. */
export type UrgentAlert = {alert: Alert; title: string; findings: Finding[]};

export function listSummarySegments({
  bandCounts,
  alertOnlyCount,
  missingDataCount,
}: FindingCounts): SummarySegment[] {
  const segments: SummarySegment[] = [
    {count: bandCounts.critical, label: 'critical', tone: 'critical', needsAttention: true},
    {count: bandCounts.high, label: 'high', tone: 'high', needsAttention: true},
    {count: bandCounts.medium, label: 'medium', tone: 'medium', needsAttention: true},
    {
      count: alertOnlyCount,
      label: alertOnlyCount === 1 ? 'alert only' : 'alerts only',
      tone: 'accent',
      needsAttention: true,
    },
    {
      count: bandCounts.low - alertOnlyCount - missingDataCount,
      label: 'low',
      tone: 'low',
      needsAttention: false,
    },
    {
      count: missingDataCount,
      label: missingDataCount === 1 ? 'lacks data' : 'lack data',
      tone: 'neutral',
      needsAttention: false,
    },
  ];
  return segments.filter(({count}) => count > 0);
}

export function formatSegments(segments: readonly SummarySegment[]): string {
  return segments.map(({count, label}) => `${formatNumber(count)} ${label}`).join(' · ');
}

/** Returns the words after the attention count: "of 640 need attention · 84 lack data". */
export function describeAttentionCount(
  {attentionCount, missingDataCount}: FindingCounts,
  recordCount: number,
): string {
  const text = `of ${formatNumber(recordCount)} ${attentionCount === 1 ? 'needs' : 'need'} attention`;
  return missingDataCount === 0
    ? text
    : `${text} · ${formatCount(missingDataCount, 'lacks data', 'lack data')}`;
}

/** Returns the headline for an attention count of 0, which never clears a possible incident. */
export function describeClearReview({alertCounts}: FindingCounts): string {
  const groupCount = alertCounts.needsSnapshot;
  return groupCount
    ? `${formatCount(groupCount, 'group needs', 'groups need')} a later snapshot`
    : 'Nothing needs attention';
}

function getExpirySeconds(finding: Finding, now: Date): number {
  return (
    (finding.entityType === 'group' ? getSecondsToExpiry(finding.recovery.verdict, now) : null) ??
    Infinity
  );
}

function moveEarliestExpiryFirst(findings: readonly Finding[], now: Date): Finding[] {
  const earliest = findings.reduce((best, finding) =>
    getExpirySeconds(finding, now) < getExpirySeconds(best, now) ? finding : best,
  );
  return [earliest, ...findings.filter(finding => finding !== earliest)];
}

function describeUrgentAlert(alert: Alert, findings: readonly Finding[], now: Date): string {
  const [first, second] = findings;
  const {label} = ALERT_DETAILS[alert];
  if (first?.entityType !== 'group') {
    return describeHealthAlert(alert, findings) ?? label;
  }
  if (alert === 'dataExpires') {
    return describeExpiry(first.recovery.verdict, now) ?? label;
  }
  return second === undefined ? formatVerdict(first.recovery.verdict).title : label;
}

/** Lists the alerts that mean data loss or an outage. `findings` is in Review order. */
export function listUrgentAlerts(findings: readonly Finding[], now: Date): UrgentAlert[] {
  const alertedFindings = findings.filter(({alerts}) => alerts.length > 0);
  return URGENT_ALERTS.flatMap(alert => {
    const matches = alertedFindings.filter(({alerts}) => alerts.includes(alert));
    if (matches.length === 0) {
      return [];
    }
    const sortedMatches = alert === 'dataExpires' ? moveEarliestExpiryFirst(matches, now) : matches;
    return {alert, title: describeUrgentAlert(alert, sortedMatches, now), findings: sortedMatches};
  });
}
