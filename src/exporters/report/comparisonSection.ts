import type {PlannedChange} from '../../domain/decisions/changePlan';
import type {Finding} from '../../domain/findings/findings';
import {groupByKey} from '../../domain/groupByKey';
import {compareRecord, filterChangedRows} from '../../presentation/comparison/compareRecord';
import type {RecordComparison} from '../../presentation/comparison/compareRecord';
import type {WorkspaceComparison} from '../../presentation/comparison/compareWorkspace';
import type {ComparisonRow} from '../../presentation/comparison/comparisonRows';
import {CHANGE_BLOCKER_DETAILS} from '../../presentation/decisions/changeText';
import type {ExportSource} from '../exportSource';
import {
  renderDisposition,
  renderFigures,
  renderOmissionNotice,
  renderRisk,
  renderSection,
  renderTable,
} from './components';
import type {Column} from './components';
import {buildHtml} from './html';
import type {Html, HtmlContent} from './html';

const MAX_RECORD_COUNT = 200;

type ComparedRecord = RecordComparison & {finding: Finding; changes: PlannedChange[]};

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

function renderMetric(row: ComparisonRow, changes: PlannedChange[]): Html {
  const change = changes.find(({field}) => field === row.metric);
  const deltaUnit = row.metric === 'headroom' && row.deltaText !== '' ? ' pts' : '';
  return renderMetricLine({
    label: row.label,
    current: row.currentText,
    separator: row.currentText === '' ? '' : '→',
    proposed: buildHtml`<b>${row.proposedText}</b>`,
    delta: row.deltaText + deltaUnit,
    decision: change !== undefined && renderDisposition(change.disposition),
  });
}

function renderRecord({finding, currentRisk, proposedRisk, blockers}: ComparedRecord): Html {
  const needsData = finding.alerts.includes('needsData');
  const warnings = blockers.map(
    blocker =>
      buildHtml`<p class="caption text-critical"><b>Excluded.</b> ${CHANGE_BLOCKER_DETAILS[blocker].label}.</p>`,
  );
  return buildHtml`<p class="name">${finding.name}</p>
<p class="muted">${renderRisk(currentRisk, needsData)}→ ${renderRisk(proposedRisk, needsData)}</p>${warnings}`;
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
    renderCell: ({rows, changes}) => filterChangedRows(rows).map(row => renderMetric(row, changes)),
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

function compareRecords(
  findings: Finding[],
  {changes, data, lookup}: ExportSource,
): ComparedRecord[] {
  const changesByEntityId = groupByKey<PlannedChange, string | null>(
    changes,
    change => change.entityId,
  );
  return findings.map(finding => {
    // A group's rows include the partition count of its topic.
    const entityIds =
      finding.entityType === 'group'
        ? [finding.id, ...finding.group.subscriptions.map(({topicId}) => topicId)]
        : [finding.id];
    return {
      ...compareRecord(finding, lookup, data.assumptions),
      finding,
      changes: entityIds.flatMap(entityId => changesByEntityId.get(entityId) ?? []),
    };
  });
}

export function renderComparisonSection(
  comparison: WorkspaceComparison,
  source: ExportSource,
): Html {
  const {changedFindings} = comparison;
  const title = 'Current against proposed';
  if (changedFindings.length === 0) {
    return renderSection(
      {title, note: 'No change is proposed.', isUnsplit: true},
      renderTotals(comparison),
    );
  }
  const records = compareRecords(changedFindings.slice(0, MAX_RECORD_COUNT), source);
  const counts = {
    listedCount: records.length,
    totalCount: changedFindings.length,
    noun: 'changed record',
  };
  return renderSection(
    {title, note: 'Proposed figures include every proposal, whether or not it is accepted.'},
    buildHtml`${renderOmissionNotice(counts, source)}${renderTotals(comparison)}
<div class="spaced">${renderTable(COLUMNS, records)}</div>`,
  );
}
