import {ALERTS} from '../../domain/findings/alerts';
import type {Alert} from '../../domain/findings/alerts';
import {needsAttention} from '../../domain/findings/findings';
import type {Finding, FindingCounts} from '../../domain/findings/findings';
import {ALERT_DETAILS} from '../../presentation/findings/findingLabels';
import {formatNumber} from '../../presentation/formatting';

export type ReviewFilter = 'all' | 'needsAttention' | Alert;

/** Returns "All" and each filter that matches at least one finding. */
export function listReviewFilters({
  attentionCount,
  alertCounts,
}: FindingCounts): {value: ReviewFilter; label: string}[] {
  const filters = [
    {value: 'needsAttention' as const, label: 'Need attention', count: attentionCount},
    ...ALERTS.map(alert => ({
      value: alert,
      label: ALERT_DETAILS[alert].label,
      count: alertCounts[alert] ?? 0,
    })),
  ];
  return [
    {value: 'all', label: 'All'},
    ...filters
      .filter(({count}) => count > 0)
      .map(({value, label, count}) => ({value, label: `${label} ${formatNumber(count)}`})),
  ];
}

export function applyReviewFilter(
  findings: readonly Finding[],
  filter: ReviewFilter,
): readonly Finding[] {
  if (filter === 'all') {
    return findings;
  }
  return findings.filter(
    filter === 'needsAttention' ? needsAttention : finding => finding.alerts.includes(filter),
  );
}
