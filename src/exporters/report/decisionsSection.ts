import {listDecisionChanges} from '../../domain/decisions/decisionCoverage';
import {getDecisionStatus, getDecisionTime} from '../../domain/decisions/decisionStatus';
import {findEntityName} from '../../domain/decisions/entityChanges';
import type {Decision} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import type {EntityLookup} from '../../domain/workspace/workspaceData';
import {describeChange} from '../../presentation/decisions/changeText';
import {DECISION_STATUS_LABELS} from '../../presentation/decisions/decisionText';
import type {ExportSource} from '../exportSource';
import {formatUtcTime} from '../exportText';
import {
  ENTITY_TYPE_LABELS,
  renderBadge,
  renderDisposition,
  renderEmptySection,
  renderExcerpt,
  renderOmissionNotice,
  renderOwner,
  renderSection,
  renderTable,
} from './components';
import {buildHtml} from './html';
import type {Html} from './html';

const MAX_DECISION_COUNT = 200;
const MAX_RATIONALE_LENGTH = 1_200;
const MAX_RATIONALE_LINE_COUNT = 12;

function renderSubject(decision: Decision, lookup: EntityLookup): Html | null {
  const {entityType, entityId} = decision;
  const name = entityType && entityId && findEntityName(entityType, entityId, lookup);
  const parts = listDecisionChanges(decision, lookup).map(describeChange);
  if (entityType && name) {
    parts.unshift(`${ENTITY_TYPE_LABELS[entityType]} ${name}`);
  }
  return parts.length === 0 ? null : buildHtml`<p class="caption">${parts.join(' · ')}</p>`;
}

function renderDetails(decision: Decision, lookup: EntityLookup): Html {
  return buildHtml`<p><b>${decision.title}</b></p>${renderSubject(decision, lookup)}
${renderExcerpt(decision.rationale, MAX_RATIONALE_LENGTH, MAX_RATIONALE_LINE_COUNT)}`;
}

function renderState(decision: Decision, lookup: EntityLookup): Html {
  const status = getDecisionStatus(decision, lookup);
  const statusTone = status === 'changedSinceApproval' ? 'high' : 'neutral';
  return buildHtml`<p>${renderDisposition(decision.disposition)}</p>
${status !== 'current' && renderBadge(DECISION_STATUS_LABELS[status], statusTone)}
${decision.decidedAt !== null && buildHtml`<p class="caption">${formatUtcTime(decision.decidedAt)}</p>`}`;
}

function sortLatestFirst(decisions: readonly Decision[]): Decision[] {
  return decisions
    .map(decision => ({decision, time: getDecisionTime(decision)}))
    .sort(
      (left, right) =>
        right.time - left.time ||
        compareCodeUnits(left.decision.title, right.decision.title) ||
        compareCodeUnits(left.decision.id, right.decision.id),
    )
    .map(({decision}) => decision);
}

export function renderDecisionsSection(source: ExportSource): Html {
  const {data, lookup} = source;
  const title = 'Decision log';
  if (data.decisions.length === 0) {
    return renderEmptySection(title, 'No decision has been logged.');
  }
  const decisions = sortLatestFirst(data.decisions).slice(0, MAX_DECISION_COUNT);
  const table = renderTable<Decision>(
    [
      {
        title: 'Decision and rationale',
        widthPercent: 59,
        renderCell: decision => renderDetails(decision, lookup),
      },
      {
        title: 'Disposition',
        widthPercent: 23,
        renderCell: decision => renderState(decision, lookup),
      },
      {title: 'Owner', widthPercent: 18, renderCell: ({owner}) => renderOwner(owner)},
    ],
    decisions,
  );
  const counts = {
    listedCount: decisions.length,
    totalCount: data.decisions.length,
    noun: 'decision',
  };
  return renderSection({title, note: 'Latest first.'}, [
    renderOmissionNotice(counts, source),
    table,
  ]);
}
