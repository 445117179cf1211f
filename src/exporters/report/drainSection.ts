import {listChanges} from '../../domain/decisions/entityChanges';
import type {Finding, GroupFinding} from '../../domain/findings/findings';
import {estimateWorkload} from '../../domain/recovery/summarizeRecovery';
import type {Verdict} from '../../domain/recovery/verdict';
import {createWorkload} from '../../domain/recovery/workload';
import {hasLinkedTopic} from '../../domain/workspace/subscriptions';
import {LIGHT_PALETTE} from '../../presentation/palette';
import {CURRENT_LABEL, hasDrainCurve, PLAN_LABEL} from '../../presentation/recovery/chartSeries';
import {layoutDrainChart} from '../../presentation/recovery/drainChart';
import type {ChartCurve, DrainChartLayout} from '../../presentation/recovery/drainChart';
import {describeConstantDrain, isDecidedByCurve} from '../../presentation/recovery/drainText';
import {describeExpiry} from '../../presentation/recovery/timeText';
import {formatVerdict} from '../../presentation/recovery/verdictText';
import type {ExportSource} from '../exportSource';
import {renderColumns, renderOmissionNotice, renderSection} from './components';
import {buildHtml} from './html';
import type {Html} from './html';

const MAX_CHART_COUNT = 48;
const CHART_SIZE = {width: 312, height: 132, fontSize: 10};

const {border, tones} = LIGHT_PALETTE;

function renderLine(path: string, {tone}: ChartCurve): Html {
  return buildHtml`<path d="${path}" fill="none" stroke="${tones[tone].fill}" stroke-width="2" stroke-linejoin="round"/>`;
}

function renderCurve(curve: ChartCurve): Html {
  const {areaPath, drainPoint, linePath, tone} = curve;
  return buildHtml`${areaPath !== null && buildHtml`<path d="${areaPath}" fill="${tones[tone].fill}" fill-opacity="0.12"/>`}
${renderLine(linePath, curve)}
${drainPoint && buildHtml`<circle cx="${drainPoint.x}" cy="${drainPoint.y}" r="3" fill="${tones[tone].fill}"/>`}`;
}

function renderChart(layout: DrainChartLayout): Html {
  const {plot} = layout;
  const gridLines = layout.gridLines.map(
    y => buildHtml`<path d="M${plot.left},${y}H${plot.right}" stroke="${border}"/>`,
  );
  const markers = layout.markers.map(
    ({x, tone}) =>
      buildHtml`<path d="M${x},${plot.top}V${plot.bottom}" stroke="${tones[tone].fill}" stroke-dasharray="2 3"/>`,
  );
  const labels = layout.labels.map(
    ({text, x, y, anchor, tone}) =>
      buildHtml`<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${tones[tone].text}">${text}</text>`,
  );
  const legend = layout.curves.map(
    curve =>
      buildHtml`<span class="legend"><svg viewBox="0 0 16 8">${renderLine('M0,4H16', curve)}</svg>${curve.label}</span>`,
  );
  return buildHtml`<svg class="spaced" viewBox="0 0 ${layout.width} ${layout.height}" font-size="${layout.fontSize}" role="img" aria-label="${layout.summary}">
${gridLines}${markers}${layout.curves.map(renderCurve)}${labels}</svg>
<p class="caption spaced">${legend}</p>`;
}

function renderVerdict(label: string, verdict: Verdict, now: Date): Html {
  const {figure, title, tone} = formatVerdict(verdict);
  const expiryText = describeExpiry(verdict, now);
  return buildHtml`<p class="spaced"><span class="muted">${label}</span> <b>${figure}</b></p>
<p class="caption text-${tone}">${title}.</p>
${isDecidedByCurve(verdict) && buildHtml`<p class="caption">${describeConstantDrain(verdict)}</p>`}
${expiryText !== null && buildHtml`<p class="caption text-critical">${expiryText}.</p>`}`;
}

function renderCard({group}: GroupFinding, {data, lookup, exportedAt}: ExportSource): Html {
  const now = new Date(exportedAt);
  const workload = createWorkload(group, lookup, data.assumptions);
  const currentEstimate = estimateWorkload(workload, 'current');
  const estimate = estimateWorkload(workload, 'proposed');
  const missingInput = hasLinkedTopic(group)
    ? 'the group needs data'
    : 'its topic is not in the workspace';
  const chart =
    hasLinkedTopic(group) && hasDrainCurve(estimate)
      ? renderChart(layoutDrainChart({estimate, currentEstimate}, CHART_SIZE))
      : buildHtml`<p class="muted spaced">No chart: ${missingInput}.</p>`;
  return buildHtml`<div class="card"><p class="name">${group.groupId}</p>
${renderVerdict(CURRENT_LABEL, currentEstimate.verdict, now)}
${renderVerdict(PLAN_LABEL, estimate.verdict, now)}
${chart}</div>`;
}

/** Groups with a proposal of their own precede those that only a partition increase affects. */
function listChangedGroups(changedFindings: readonly Finding[]): GroupFinding[] {
  const groupFindings = changedFindings.filter(finding => finding.entityType === 'group');
  return [
    ...groupFindings.filter(({group}) => listChanges('group', group).length > 0),
    ...groupFindings.filter(({group}) => listChanges('group', group).length === 0),
  ];
}

export function renderDrainSection(
  changedFindings: readonly Finding[],
  source: ExportSource,
): Html | null {
  const groupFindings = listChangedGroups(changedFindings);
  if (groupFindings.length === 0) {
    return null;
  }
  const cards = groupFindings.slice(0, MAX_CHART_COUNT).map(finding => renderCard(finding, source));
  const emptyCell = buildHtml`<div></div>`;
  const rows: Html[] = [];
  for (let index = 0; index < cards.length; index += 2) {
    const cells = [cards[index] ?? emptyCell, cards[index + 1] ?? emptyCell];
    rows.push(buildHtml`<div class="chart-row unsplit">${renderColumns(cells)}</div>`);
  }
  return renderSection(
    {
      title: 'Lag recovery',
      note: 'Lag in messages, from the recorded lag. Each chart includes every proposal, whether or not it is accepted.',
    },
    [renderOmissionNotice(groupFindings.length, cards.length, 'chart', source), rows],
  );
}
