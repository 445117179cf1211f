import Papa from 'papaparse';
import type {PlannedChange} from '../domain/decisions/changePlan';
import {findMovedKeyFraction} from '../domain/decisions/entityChanges';
import {calculateTopicRisk} from '../domain/findings/risk';
import type {AssumptionValues, Topic} from '../domain/schemas';
import {revealBidiControls} from '../domain/text';
import {describeExclusion} from '../presentation/decisions/changeText';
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

function createRow(change: PlannedChange, topic: Topic, assumptions: AssumptionValues): Row {
  const movedKeyFraction = findMovedKeyFraction(change);
  return {
    topic: topic.name,
    field: change.field === 'partitions' ? 'partitions' : 'replication_factor',
    current: change.currentValue,
    proposed: change.proposedValue,
    keys_moved_percent:
      movedKeyFraction === null ? null : Number((movedKeyFraction * 100).toFixed(1)),
    current_risk_score: calculateTopicRisk(topic, assumptions, 'current').score,
    proposed_risk_score: calculateTopicRisk(topic, assumptions, 'proposed').score,
    topic_owner: escapeText(topic.owner),
    disposition: change.disposition,
    owner: escapeText(change.owner),
    decision: escapeText(change.decision?.title ?? ''),
    decided_at: change.decision?.decidedAt,
    excluded: change.exclusion !== null,
    exclusion_reason: describeExclusion(change),
  };
}

/** Writes one row per changed topic field, or one row with only the disclaimer. */
export function serializeTopicChanges({
  changes,
  data,
  lookup,
  unreadableRecordCount,
}: ExportSource): string {
  const disclaimer = formatDisclaimer(unreadableRecordCount);
  const rows = changes.flatMap(change => {
    const topic = lookup.getTopic(change.entityId);
    return topic ? [Object.assign(createRow(change, topic, data.assumptions), {disclaimer})] : [];
  });
  const csv = Papa.unparse(rows.length > 0 ? rows : [{disclaimer}], {
    columns: [...COLUMNS],
    quotes: value => typeof value === 'string' && /[;\t]/.test(value),
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
