import {listGroupChanges} from '../../domain/decisions/entityChanges';
import type {Finding, GroupFinding} from '../../domain/findings/findings';
import {getTargetStatus} from '../../domain/recovery/estimateRecovery';
import type {TargetStatus} from '../../domain/recovery/estimateRecovery';
import type {RecoverySummary} from '../../domain/recovery/recoveryTypes';
import {summarizeRecovery} from '../../domain/recovery/summarizeRecovery';
import {findLinkedTopic} from '../../domain/workspace/workspaceData';
import {LIGHT_PALETTE} from '../../presentation/palette';
import {getTargetTone} from '../../presentation/recovery/chartSeries';
import {layoutGroupDrainChart} from '../../presentation/recovery/drainChart';
import type {ChartCurve, DrainChartLayout} from '../../presentation/recovery/drainChart';
import {formatDrain} from '../../presentation/recovery/drainText';
import type {ExportSource} from '../exportSource';
import {describeRetentionDeadline} from '../exportText';
import {renderBadge, renderColumns, renderOmissionNotice, renderSection} from './components';
import {buildHtml} from './html';
import type {Html} from './html';

const MAX_CHART_COUNT = 48;
const CHART_SIZE = {width: 312, height: 132, fontSize: 10};

const {border, tones} = LIGHT_PALETTE;

const TARGET_STATUS_LABELS: Record<TargetStatus, string> = {
  meetsTarget: 'Meets the target',
  unconfirmed: 'May miss the target',
  missesTarget: 'Misses the target',
  neverDrains: 'Misses the target',
};

function renderLine(path: string, {tone, isDashed}: ChartCurve): Html {
  return buildHtml`<path d="${path}" fill="none" stroke="${tones[tone].fill}" stroke-width="${isDashed ? 1.25 : 2}" stroke-dasharray="${isDashed ? '4 3' : 'none'}" stroke-linejoin="round"/>`;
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

function renderOutcome(
  current: RecoverySummary,
  proposed: RecoverySummary,
  recoveryTargetMinutes: number,
): Html | null {
  const {assignment, isLowerBound, retentionDeadlineSeconds} = proposed;
  if (assignment === null) {
    return null;
  }
  const status = getTargetStatus({assignment, isLowerBound}, recoveryTargetMinutes);
  const tone = getTargetTone({assignment, isLowerBound}, recoveryTargetMinutes);
  const targetBadge = renderBadge(TARGET_STATUS_LABELS[status], tone);
  return buildHtml`<p><span class="muted">${formatDrain(current.assignment, current.isLowerBound)} →</span>
<span class="figure">${formatDrain(assignment, isLowerBound)}</span>&ensp;${targetBadge}</p>
${retentionDeadlineSeconds !== null && buildHtml`<p class="caption text-critical">${describeRetentionDeadline(retentionDeadlineSeconds)}</p>`}`;
}

function renderCard({group, recovery}: GroupFinding, {data, lookup}: ExportSource): Html {
  const topic = findLinkedTopic(group, lookup);
  const layout = layoutGroupDrainChart(group, topic, data.assumptions, CHART_SIZE);
  const proposedRecovery = summarizeRecovery(group, topic, 'proposed');
  const missingInput =
    topic === null ? 'its topic is not in the workspace' : 'the group needs data';
  return buildHtml`<div class="card"><p class="name">${group.groupId}</p>
${renderOutcome(recovery, proposedRecovery, data.assumptions.recoveryTargetMinutes)}
${layout ? renderChart(layout) : buildHtml`<p class="muted spaced">No chart: ${missingInput}.</p>`}</div>`;
}

/** Groups with a proposal of their own precede those that only a partition increase affects. */
function listChangedGroups(changedFindings: readonly Finding[]): GroupFinding[] {
  const groupFindings = changedFindings.filter(finding => finding.entityType === 'group');
  return [
    ...groupFindings.filter(({group}) => listGroupChanges(group).length > 0),
    ...groupFindings.filter(({group}) => listGroupChanges(group).length === 0),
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
  const counts = {listedCount: cards.length, totalCount: groupFindings.length, noun: 'chart'};
  return renderSection(
    {
      title: 'Lag recovery',
      note: 'Lag in messages, from the recorded lag. Each chart includes every proposal, whether or not it is accepted.',
    },
    [renderOmissionNotice(counts, source), rows],
  );
}
