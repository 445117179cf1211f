import {isRunnable} from '../../domain/decisions/changeStatus';
import {isOpenDecision} from '../../domain/decisions/decisionStatus';
import {ALERTS} from '../../domain/findings/alerts';
import {countFindings} from '../../domain/findings/findings';
import type {Finding, FindingCounts} from '../../domain/findings/findings';
import type {AssumptionValues} from '../../domain/schemas';
import type {HealthNotice} from '../../presentation/cluster/healthText';
import {ALERT_DETAILS} from '../../presentation/findings/findingLabels';
import {describeFinding} from '../../presentation/findings/findingText';
import {
  describeAttentionCount,
  listSummarySegments,
  listUrgentAlerts,
} from '../../presentation/findings/summaryText';
import type {SummarySegment} from '../../presentation/findings/summaryText';
import {formatNumber, formatTruncatedList} from '../../presentation/formatting';
import {LIGHT_PALETTE} from '../../presentation/palette';
import {ALERT_TONES} from '../../presentation/tones';
import type {ExportSource} from '../exportSource';
import {
  renderBadge,
  renderEmptySection,
  renderFigures,
  renderRisk,
  renderSection,
} from './components';
import {buildHtml} from './html';
import type {Html} from './html';

const TOP_FINDING_COUNT = 3;
const BAR_WIDTH = 660;
const BAR_HEIGHT = 12;
const SEGMENT_GAP = 3;

/** Each segment is at least `BAR_HEIGHT` wide, so that one record among thousands stays visible. */
function renderDistributionBar(shares: readonly SummarySegment[], totalCount: number): Html {
  const flexibleWidth = BAR_WIDTH + SEGMENT_GAP - shares.length * (BAR_HEIGHT + SEGMENT_GAP);
  const segments: Html[] = [];
  let x = 0;
  for (const {count, tone} of shares) {
    const width = BAR_HEIGHT + (flexibleWidth * count) / totalCount;
    segments.push(
      buildHtml`<rect x="${x.toFixed(1)}" width="${width.toFixed(1)}" height="${BAR_HEIGHT}" rx="${BAR_HEIGHT / 2}" fill="${LIGHT_PALETTE.tones[tone].fill}"/>`,
    );
    x += width + SEGMENT_GAP;
  }
  return buildHtml`<svg class="spaced" viewBox="0 0 ${BAR_WIDTH} ${BAR_HEIGHT}" role="img" aria-label="Risk distribution">${segments}</svg>`;
}

function renderDistributionLegend(shares: readonly SummarySegment[]): Html {
  const entries = shares.map(
    ({count, label, tone}) =>
      buildHtml`<span class="legend"><svg viewBox="0 0 16 8"><rect width="16" height="8" rx="4" fill="${LIGHT_PALETTE.tones[tone].fill}"/></svg><b>${formatNumber(count)}</b> ${label}</span>`,
  );
  return buildHtml`<p class="spaced">${entries}</p>`;
}

function renderCardFooter(caption: string, items: readonly Html[]): Html | null {
  return items.length === 0
    ? null
    : buildHtml`<div class="card-footer"><p class="caption">${caption}</p>${items}</div>`;
}

function renderAlertCounts(alertCounts: FindingCounts['alertCounts']): Html | null {
  const badges = ALERTS.flatMap(alert => {
    const count = alertCounts[alert];
    return count
      ? [renderBadge(`${ALERT_DETAILS[alert].label}: ${formatNumber(count)}`, ALERT_TONES[alert])]
      : [];
  });
  return renderCardFooter('Alerts, which add no points', badges);
}

function renderUrgentAlerts(
  findings: readonly Finding[],
  now: Date,
  diskAlert: HealthNotice | null,
): Html | null {
  const rows = listUrgentAlerts(findings, now).map(({title, findings: alertedFindings}) => {
    const names = formatTruncatedList(
      alertedFindings.map(({name}) => name),
      1,
    );
    return buildHtml`<p><b class="text-critical">${title}:</b> ${names}</p>`;
  });
  if (diskAlert !== null) {
    rows.push(
      buildHtml`<p><b class="text-critical">${diskAlert.title}:</b> ${diskAlert.message}</p>`,
    );
  }
  return renderCardFooter('Data loss or outage', rows);
}

function renderTopFindings(
  findings: readonly Finding[],
  assumptions: AssumptionValues,
): Html | null {
  const rows = findings
    .slice(0, TOP_FINDING_COUNT)
    .filter(({risk}) => risk.band !== 'low')
    .map(
      finding => buildHtml`<div class="columns metric">
<p style="width:12%">${renderRisk(finding.risk)}</p>
<p style="width:36%" class="name single-line">${finding.name}</p><div class="gutter"></div>
<p>${describeFinding(finding, assumptions)}</p></div>`,
    );
  return renderCardFooter('Highest risks', rows);
}

export function renderSummarySection(
  {changes, data, exportedAt, findings}: ExportSource,
  diskAlert: HealthNotice | null,
): Html {
  const title = 'Summary';
  if (findings.length === 0) {
    return renderEmptySection(title, 'This workspace has no topics or groups yet.');
  }
  const counts = countFindings(findings);
  const shares = listSummarySegments(counts);
  const figures = renderFigures([
    {label: 'Topics', value: formatNumber(data.topics.length)},
    {label: 'Consumer groups', value: formatNumber(data.groups.length)},
    {label: 'Proposed changes', value: formatNumber(changes.length)},
    {label: 'Accepted to run', value: formatNumber(changes.filter(isRunnable).length)},
    {label: 'Open decisions', value: formatNumber(data.decisions.filter(isOpenDecision).length)},
  ]);
  return renderSection(
    {title},
    buildHtml`<div class="card unsplit">
<p><b class="verdict">${formatNumber(counts.attentionCount)}</b> ${describeAttentionCount(counts, findings.length)}</p>
${renderDistributionBar(shares, findings.length)}
${renderDistributionLegend(shares)}
${renderUrgentAlerts(findings, new Date(exportedAt), diskAlert)}
${renderTopFindings(findings, data.assumptions)}
${renderAlertCounts(counts.alertCounts)}
<div class="card-footer">${figures}</div>
</div>`,
  );
}
