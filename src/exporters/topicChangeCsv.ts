import Papa from 'papaparse';
import {findMovedKeyFraction} from '../domain/decisions/changeDirection';
import {isRuledOut} from '../domain/decisions/changeStatus';
import type {ChangeState} from '../domain/decisions/changeStatus';
import {calculateTopicRisk} from '../domain/findings/risk';
import type {AssumptionValues, Change, Topic} from '../domain/schemas';
import {revealBidiControls} from '../domain/text';
import {describeExclusion, getChangeText} from '../presentation/decisions/changeText';
import type {ExportSource} from './exportSource';
import {formatDisclaimer} from './exportText';

const COLUMNS = [
  'topic',
  'field',
  'current',
  'proposed',
  'keys_moved_percent',
  'current_risk_score',
  'proposed_risk_score',
  'topic_owner',
  'disposition',
  'owner',
  'decision',
  'decided_at',
  'excluded',
  'exclusion_reason',
  'disclaimer',
  'status',
] as const;
type Row = Partial<Record<(typeof COLUMNS)[number], string | number | boolean | null>>;

/** Without it, Excel decodes the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** papaparse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** A spreadsheet that splits at semicolons or tabs ignores the quotes of a comma-separated cell. */
const EMBEDDED_FORMULA_PATTERN = /(;|(?!^)[\t\r\n])(?=[\s"]*[=+\-@])/g;

function escapeText(text: string): string {
  return revealBidiControls(text).replace(EMBEDDED_FORMULA_PATTERN, "$1'");
}

/** A value that is not a number is written as the app shows it. */
function formatCell({field}: Change, value: Change['currentValue']): string | number | null {
  return value === null || typeof value === 'number'
    ? value
    : getChangeText(field).formatValue(value);
}

/** `topic` is undefined for a change to the cluster. */
function createRow(
  state: ChangeState,
  topic: Topic | undefined,
  assumptions: AssumptionValues,
): Row {
  const {change, decision, status} = state;
  const movedKeyFraction = findMovedKeyFraction(change);
  return {
    topic: topic?.name,
    field: change.field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
    current: formatCell(change, change.currentValue),
    proposed: formatCell(change, change.proposedValue),
    keys_moved_percent:
      movedKeyFraction === null ? null : Number((movedKeyFraction * 100).toFixed(1)),
    current_risk_score: topic && calculateTopicRisk(topic, assumptions, 'current').score,
    proposed_risk_score: topic && calculateTopicRisk(topic, assumptions, 'proposed').score,
    topic_owner: topic && escapeText(topic.owner),
    disposition: decision?.disposition ?? 'undecided',
    owner: escapeText(decision?.owner ?? ''),
    decision: escapeText(decision?.title ?? ''),
    decided_at: decision?.decidedAt,
    excluded: isRuledOut(state),
    exclusion_reason: describeExclusion(state),
    status,
  };
}

/** Writes one row per changed field of a topic or the cluster, or one row with only the disclaimer. */
export function serializeTopicChanges({
  changes,
  data,
  lookup,
  unreadableRecordCount,
}: ExportSource): string {
  const disclaimer = formatDisclaimer(unreadableRecordCount);
  const rows = changes.flatMap(state => {
    const topic = lookup.getTopic(state.change.entityId);
    return topic || state.change.entityType === 'cluster'
      ? [Object.assign(createRow(state, topic, data.assumptions), {disclaimer})]
      : [];
  });
  const csv = Papa.unparse(rows.length > 0 ? rows : [{disclaimer}], {
    columns: [...COLUMNS],
    quotes: value => typeof value === 'string' && /[;\t]/.test(value),
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
