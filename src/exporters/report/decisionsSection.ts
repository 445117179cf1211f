import {listDecisionStates} from '../../domain/decisions/changeStatus';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import type {DecisionLookup} from '../../domain/decisions/decisionLookup';
import {getDecisionTime} from '../../domain/decisions/decisionStatus';
import {listTextDifferences} from '../../domain/decisions/textDifferences';
import type {Decision} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {
  describeChangeInContext,
  describeTextDifference,
} from '../../presentation/decisions/changeText';
import {
  describeStatusDetail,
  ENTITY_TYPE_LABELS,
  getStatusText,
  STATUS_TEXTS,
  summarizeDecisionStatuses,
} from '../../presentation/decisions/decisionText';
import type {ExportSource} from '../exportSource';
import {formatUtcTime} from '../exportText';
import {
  renderEmptySection,
  renderExcerpt,
  renderOmissionNotice,
  renderOwner,
  renderSection,
  renderStatus,
  renderTable,
} from './components';
import {buildHtml} from './html';
import type {Html} from './html';

const MAX_DECISION_COUNT = 200;
const MAX_RATIONALE_LENGTH = 1_200;
const MAX_RATIONALE_LINE_COUNT = 12;

function renderChange(state: ChangeState, {entityId, disposition}: Decision): Html {
  const statusText = [getStatusText(state).label, describeStatusDetail(state, formatUtcTime)]
    .filter(Boolean)
    .join('. ');
  return buildHtml`<p class="caption">${describeChangeInContext(state.change, entityId)}${state.status !== disposition && buildHtml` · <b>${statusText}</b>`}</p>`;
}

function renderDetails(decision: Decision, lookup: DecisionLookup): Html {
  const {title, entityType, entityName, rationale} = decision;
  const differences = listTextDifferences(decision).map(describeTextDifference);
  return buildHtml`<p><b>${title}</b>${entityType && entityName && buildHtml`&ensp;<span class="caption">${ENTITY_TYPE_LABELS[entityType]} ${entityName}</span>`}</p>
${listDecisionStates(decision, lookup).map(state => renderChange(state, decision))}
${renderExcerpt(rationale, MAX_RATIONALE_LENGTH, MAX_RATIONALE_LINE_COUNT)}
${differences.length > 0 && buildHtml`<p class="caption text-medium">Changed after this text was written. ${differences.join(' ')}</p>`}`;
}

function renderState(decision: Decision, lookup: DecisionLookup): Html {
  return buildHtml`<p>${renderStatus(STATUS_TEXTS[decision.disposition])}${summarizeDecisionStatuses(decision, lookup).map(renderStatus)}</p>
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
  return renderSection({title, note: 'Latest first.'}, [
    renderOmissionNotice(data.decisions.length, decisions.length, 'decision', source),
    table,
  ]);
}
