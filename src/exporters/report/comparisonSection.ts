import {listRecordStates} from '../../domain/decisions/changeStatus';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import {getChangeKey} from '../../domain/decisions/entityChanges';
import type {Finding} from '../../domain/findings/findings';
import {compareRecord, filterChangedRows} from '../../presentation/comparison/compareRecord';
import type {RecordComparison} from '../../presentation/comparison/compareRecord';
import type {WorkspaceComparison} from '../../presentation/comparison/compareWorkspace';
import {createChangeRow} from '../../presentation/comparison/comparisonRows';
import type {ComparisonRow} from '../../presentation/comparison/comparisonRows';
import {CHANGE_BLOCKER_DETAILS} from '../../presentation/decisions/changeText';
import {getStatusText} from '../../presentation/decisions/decisionText';
import type {ExportSource} from '../exportSource';
import {
  renderAlertBadge,
  renderFigures,
  renderOmissionNotice,
  renderRisk,
  renderSection,
  renderStatus,
  renderTable,
} from './components';
import type {Column} from './components';
import {buildHtml} from './html';
import type {Html, HtmlContent} from './html';

const MAX_RECORD_COUNT = 200;

type ComparedRecord = RecordComparison & {finding: Finding; states: ChangeState[]};

function renderMetricLine(cells: {
  label: string;
  current: string;
  separator: string;
  proposed: HtmlContent;
  delta: string;
  decision: HtmlContent;
}): Html {
  return buildHtml`<div class="columns metric">
<p style="width:33%" class="muted">${cells.label}</p>
<p style="width:17%" class="align-right">${cells.current}</p>
<p style="width:5%" class="align-center muted">${cells.separator}</p>
<p style="width:15%">${cells.proposed}</p>
<p style="width:14%" class="muted">${cells.delta}</p>
<p style="width:16%">${cells.decision}</p></div>`;
}

function renderMetric(row: ComparisonRow, states: ChangeState[]): Html {
  const state = states.find(({change}) => getChangeKey(change) === row.changeKey);
  const deltaUnit = row.metric === 'headroom' && row.deltaText !== '' ? ' pts' : '';
  return renderMetricLine({
    label: row.label,
    current: row.currentText,
    separator: row.currentText === '' ? '' : '→',
    proposed: buildHtml`<b>${row.proposedText}</b>`,
    delta: row.deltaText + deltaUnit,
    decision: state !== undefined && renderStatus(getStatusText(state)),
  });
}

function renderRecord({
  finding,
  currentRisk,
  proposedRisk,
  proposedAlerts,
  states,
}: ComparedRecord): Html {
  const warnings = states.map(
    ({blocker}) =>
      blocker &&
      buildHtml`<p class="caption text-critical"><b>Excluded.</b> ${CHANGE_BLOCKER_DETAILS[blocker].label}.</p>`,
  );
  const alerts = proposedAlerts.map(renderAlertBadge);
  return buildHtml`<p class="name">${finding.name}</p>
<p class="muted">${renderRisk(currentRisk, finding.alerts.length > 0)}→ ${renderRisk(proposedRisk, alerts.length > 0)}</p>
${alerts.length > 0 && buildHtml`<p class="caption">Afterwards: ${alerts}</p>`}${warnings}`;
}

const COLUMNS: Column<ComparedRecord>[] = [
  {title: 'Topic or group, and risk', widthPercent: 29, renderCell: renderRecord},
  {
    title: renderMetricLine({
      label: 'Figure',
      current: 'Current',
      separator: '',
      proposed: 'Proposed',
      delta: 'Change',
      decision: 'Decision',
    }),
    widthPercent: 71,
    renderCell: ({rows, states}) => filterChangedRows(rows).map(row => renderMetric(row, states)),
  },
];

function renderTotals({totalRows, totalNotes}: WorkspaceComparison): Html | null {
  if (totalRows.length === 0) {
    return null;
  }
  const figures = totalRows.map(({label, currentText, proposedText, deltaText, isChanged}) => ({
    label: `${label} (all topics)`,
    value: isChanged ? `${currentText} → ${proposedText} (${deltaText})` : currentText,
  }));
  return buildHtml`<div class="card unsplit">${renderFigures(figures)}<p class="caption spaced">${totalNotes.join(' ')}</p></div>`;
}

function renderClusterChanges({changes}: ExportSource): Html | null {
  const states = changes.filter(({change}) => change.entityType === 'cluster');
  const rows = states.map(({change}) => renderMetric(createChangeRow(change), states));
  return rows.length === 0
    ? null
    : buildHtml`<div class="card unsplit spaced"><p class="caption">Cluster</p>${rows}</div>`;
}

function compareRecords(findings: Finding[], {data, lookup}: ExportSource): ComparedRecord[] {
  return findings.map(finding => ({
    ...compareRecord(finding, lookup, data.assumptions),
    finding,
    states: listRecordStates({entityType: finding.entityType, entityId: finding.id}, lookup),
  }));
}

export function renderComparisonSection(
  comparison: WorkspaceComparison,
  source: ExportSource,
): Html {
  const {changedFindings} = comparison;
  const title = 'Current against proposed';
  const clusterCard = renderClusterChanges(source);
  if (changedFindings.length === 0) {
    return renderSection(
      {title, note: clusterCard ? undefined : 'No change is proposed.', isUnsplit: true},
      [renderTotals(comparison), clusterCard],
    );
  }
  const records = compareRecords(changedFindings.slice(0, MAX_RECORD_COUNT), source);
  return renderSection(
    {
      title,
      note: 'A current score ignores every proposal. A record’s proposed figures include each one, whether or not it is accepted.',
    },
    buildHtml`${renderOmissionNotice(changedFindings.length, records.length, 'changed record', source)}${renderTotals(comparison)}${clusterCard}
<div class="spaced">${renderTable(COLUMNS, records)}</div>`,
  );
}
