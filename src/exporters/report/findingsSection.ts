import type {Alert} from '../../domain/findings/alerts';
import {needsAttention} from '../../domain/findings/findings';
import type {Finding} from '../../domain/findings/findings';
import {groupByKey} from '../../domain/groupByKey';
import type {AssumptionValues, Evidence} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {ALERT_DETAILS, RISK_BAND_LABELS} from '../../presentation/findings/findingLabels';
import {
  describeAlert,
  describeAssumptionsUsed,
  describeFinding,
} from '../../presentation/findings/findingText';
import {formatCount} from '../../presentation/formatting';
import {ALERT_TONES} from '../../presentation/tones';
import type {ExportSource} from '../exportSource';
import {formatUtcTime} from '../exportText';
import {
  ENTITY_TYPE_LABELS,
  getRiskTone,
  renderBadge,
  renderExcerpt,
  renderOmissionNotice,
  renderOwner,
  renderSection,
  renderTable,
} from './components';
import {listFindingFigures} from './findingFigures';
import {buildHtml} from './html';
import type {Html} from './html';

const MAX_FINDING_COUNT = 100;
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

function renderAlert(alert: Alert, finding: Finding): Html {
  // The finding's reason already names the missing fields.
  const explanation =
    alert === 'needsData' ? 'The score may be too low.' : describeAlert(alert, finding);
  return buildHtml`<p>${renderBadge(ALERT_DETAILS[alert].label, ALERT_TONES[alert])}${explanation ?? null}</p>`;
}

function renderReason(finding: Finding, assumptions: AssumptionValues): Html {
  return buildHtml`<p><span class="name">${finding.name}</span>&ensp;<span class="caption">${ENTITY_TYPE_LABELS[finding.entityType]}</span></p>
<p>${describeFinding(finding, assumptions)} <span class="caption">Assumes ${describeAssumptionsUsed(finding, assumptions)}.</span></p>
${finding.alerts.map(alert => renderAlert(alert, finding))}
<p class="caption">${listFindingFigures(finding, assumptions).join(' · ')}</p>`;
}

/** Omits healthy records first, because an alert adds no points. Keeps the order of `findings`. */
function selectFindings(findings: readonly Finding[]): Finding[] {
  const selectedFindings = new Set(
    findings
      .filter(needsAttention)
      .concat(findings.slice(0, MAX_FINDING_COUNT).filter(finding => !needsAttention(finding)))
      .slice(0, MAX_FINDING_COUNT),
  );
  return findings.filter(finding => selectedFindings.has(finding));
}

export function renderFindingsSection(source: ExportSource): Html | null {
  const {data, findings} = source;
  if (findings.length === 0) {
    return null;
  }
  const listedFindings = selectFindings(findings);
  const evidenceByEntityId = groupByKey(data.evidence, entry => entry.entityId);
  const table = renderTable<Finding>(
    [
      {title: 'Risk', widthPercent: 10, renderCell: renderScore},
      {
        title: 'Finding and evidence',
        widthPercent: 72,
        renderCell: finding => [
          renderReason(finding, data.assumptions),
          renderEvidence(evidenceByEntityId.get(finding.id) ?? []),
        ],
      },
      {
        title: 'Owner',
        widthPercent: 18,
        renderCell: ({owner}) => renderOwner(owner),
      },
    ],
    listedFindings,
  );
  const counts = {listedCount: listedFindings.length, totalCount: findings.length, noun: 'finding'};
  return renderSection({title: 'Findings', note: 'Current values, highest risk first.'}, [
    renderOmissionNotice(counts, source),
    table,
  ]);
}
