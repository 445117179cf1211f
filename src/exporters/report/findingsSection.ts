import type {Alert} from '../../domain/findings/alerts';
import {needsAttention} from '../../domain/findings/findings';
import type {Finding} from '../../domain/findings/findings';
import {groupByKey} from '../../domain/groupByKey';
import type {AssumptionValues, Evidence} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {ENTITY_TYPE_LABELS} from '../../presentation/decisions/decisionText';
import {RISK_BAND_LABELS} from '../../presentation/findings/findingLabels';
import {
  describeAlert,
  describeAssumptionsUsed,
  describeFinding,
} from '../../presentation/findings/findingText';
import {formatCount} from '../../presentation/formatting';
import type {ExportSource} from '../exportSource';
import {formatUtcTime} from '../exportText';
import {
  getRiskTone,
  renderAlertBadge,
  renderExcerpt,
  renderOmissionNotice,
  renderOwner,
  renderRisk,
  renderSection,
  renderTable,
} from './components';
import {listFindingFigures} from './findingFigures';
import {buildHtml} from './html';
import type {Html} from './html';

/** The findings with figures and evidence. Any others get one line each. */
const MAX_DETAILED_COUNT = 20;
const MAX_FINDING_COUNT = 100;
const MAX_OTHER_RECORD_COUNT = 40;
const MAX_EVIDENCE_COUNT = 3;
const MAX_EVIDENCE_LENGTH = 360;
const MAX_EVIDENCE_LINE_COUNT = 4;

function renderScore({risk, alerts}: Finding): Html {
  return buildHtml`<div class="score tone-${getRiskTone(risk, alerts.length > 0)}"><p class="figure">${risk.score}</p>${RISK_BAND_LABELS[risk.band]}</div>`;
}

function compareNewestFirst(left: Evidence, right: Evidence): number {
  return (
    Date.parse(right.addedAt) - Date.parse(left.addedAt) || compareCodeUnits(left.id, right.id)
  );
}

function renderEvidence(entries: readonly Evidence[]): Html {
  const excerpts = [...entries]
    .sort(compareNewestFirst)
    .slice(0, MAX_EVIDENCE_COUNT)
    .map(
      ({text, sourceFile, addedAt}) => buildHtml`<div class="evidence">
<p class="muted">Evidence${sourceFile !== null && ` from ${sourceFile}`}, ${formatUtcTime(addedAt)}</p>
${renderExcerpt(text, MAX_EVIDENCE_LENGTH, MAX_EVIDENCE_LINE_COUNT)}</div>`,
    );
  const omittedCount = entries.length - excerpts.length;
  return buildHtml`${excerpts}${omittedCount > 0 && buildHtml`<p class="evidence muted">The workspace JSON has ${formatCount(omittedCount, 'older entry', 'older entries')}.</p>`}`;
}

function renderAlert(alert: Alert, finding: Finding, now: Date): Html {
  // The finding's reason already names the missing fields.
  const explanation =
    alert === 'needsData' ? 'The score may be too low.' : describeAlert(alert, finding, now);
  return buildHtml`<p>${renderAlertBadge(alert)}${explanation ?? null}</p>`;
}

function renderReason(finding: Finding, {data, exportedAt}: ExportSource): Html {
  const {assumptions} = data;
  const now = new Date(exportedAt);
  return buildHtml`<p><span class="name">${finding.name}</span>&ensp;<span class="caption">${ENTITY_TYPE_LABELS[finding.entityType]}</span></p>
<p>${describeFinding(finding, assumptions)} <span class="caption">Assumes ${describeAssumptionsUsed(finding, assumptions)}.</span></p>
${finding.alerts.map(alert => renderAlert(alert, finding, now))}
<p class="caption">${listFindingFigures(finding, data).join(' · ')}</p>`;
}

function renderCompactTable(findings: readonly Finding[], assumptions: AssumptionValues): Html {
  return renderTable<Finding>(
    [
      {
        title: 'Risk',
        widthPercent: 13,
        renderCell: ({risk, alerts}) => renderRisk(risk, alerts.length > 0),
      },
      {
        title: 'Topic or group',
        widthPercent: 29,
        renderCell: ({name}) => buildHtml`<p class="name">${name}</p>`,
      },
      {
        title: 'Finding',
        widthPercent: 40,
        renderCell: finding => [
          finding.alerts.map(renderAlertBadge),
          describeFinding(finding, assumptions),
        ],
      },
      {title: 'Owner', widthPercent: 18, renderCell: ({owner}) => renderOwner(owner)},
    ],
    findings,
    'compact',
  );
}

/** The records that need no attention, at one line each. */
export function renderOtherRecordsSection(source: ExportSource): Html | null {
  const findings = source.findings.filter(finding => !needsAttention(finding));
  if (findings.length === 0) {
    return null;
  }
  const listedFindings = findings.slice(0, MAX_OTHER_RECORD_COUNT);
  return renderSection({title: 'Other topics and groups'}, [
    renderOmissionNotice(findings.length, listedFindings.length, 'other record', source),
    renderCompactTable(listedFindings, source.data.assumptions),
  ]);
}

export function renderFindingsSection(source: ExportSource): Html | null {
  const {data} = source;
  const findings = source.findings.filter(needsAttention);
  if (findings.length === 0) {
    return null;
  }
  const listedFindings = findings.slice(0, MAX_FINDING_COUNT);
  const evidenceByEntityId = groupByKey(data.evidence, entry => entry.entityId);
  const table = renderTable<Finding>(
    [
      {title: 'Risk', widthPercent: 10, renderCell: renderScore},
      {
        title: 'Finding and evidence',
        widthPercent: 72,
        renderCell: finding => [
          renderReason(finding, source),
          renderEvidence(evidenceByEntityId.get(finding.id) ?? []),
        ],
      },
      {
        title: 'Owner',
        widthPercent: 18,
        renderCell: ({owner}) => renderOwner(owner),
      },
    ],
    listedFindings.slice(0, MAX_DETAILED_COUNT),
  );
  return renderSection(
    {
      title: 'Findings',
      note: 'What needs attention, by its score in Review: current values, plus any proposed partition decrease.',
    },
    [
      renderOmissionNotice(findings.length, listedFindings.length, 'finding', source),
      table,
      listedFindings.length > MAX_DETAILED_COUNT &&
        buildHtml`<h3>Further findings</h3>${renderCompactTable(listedFindings.slice(MAX_DETAILED_COUNT), data.assumptions)}`,
    ],
  );
}
