import {strToU8} from 'fflate';
import type {Finding} from '../domain/findings/findings';
import type {RiskBand} from '../domain/findings/risk';
import {listWorkspaceFindings} from '../domain/findings/workspaceFindings';
import {MAX_WORKSPACE_FILE_BYTES} from '../domain/limits';
import {createGroup, createTopic, SCHEMA_VERSION} from '../domain/schemas';
import {compareCodeUnits} from '../domain/text';
import {mapTables, TABLE_IDS} from '../domain/workspace/tables';
import type {RecordLists, TableId} from '../domain/workspace/tables';
import type {WorkspaceData} from '../domain/workspace/workspaceData';
import {WORKSPACE_FILE_FORMAT} from '../domain/workspace/workspaceFile';
import {formatDisclaimer} from './exportText';
import {ExportTooLargeError} from './ExportTooLargeError';

type ScoredRecord = {id: string; riskScore?: number; riskBand?: RiskBand};

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function compareIds(left: {id: string}, right: {id: string}): number {
  return compareCodeUnits(left.id, right.id);
}

function createScoredRecord(finding: Finding): ScoredRecord {
  // The factories copy in a fixed key order, and faster than object spread does on Hermes.
  const record: ScoredRecord =
    finding.entityType === 'topic' ? createTopic(finding.topic) : createGroup(finding.group);
  record.riskScore = finding.risk.score;
  record.riskBand = finding.risk.band;
  return record;
}

function assertRestorableSize(json: string): void {
  if (json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_WORKSPACE_FILE_BYTES) {
    return;
  }
  const byteCount = strToU8(json).length;
  if (byteCount > MAX_WORKSPACE_FILE_BYTES) {
    throw new ExportTooLargeError(byteCount, MAX_WORKSPACE_FILE_BYTES);
  }
}

/**
 * Returns the same text for the same records, whatever their order in `data`. `findings` are
 * those of `data`, in Review order. Throws `ExportTooLargeError`.
 */
export function serializeWorkspace(
  data: WorkspaceData,
  exportedAt: string,
  findings: readonly Finding[] = listWorkspaceFindings(data),
  unreadableRecordCount = 0,
): string {
  const topics: ScoredRecord[] = [];
  const groups: ScoredRecord[] = [];
  for (const finding of findings) {
    const records = finding.entityType === 'topic' ? topics : groups;
    records.push(createScoredRecord(finding));
  }
  const otherTableIds = TABLE_IDS.filter(tableId => tableId !== 'topics' && tableId !== 'groups');
  const json = JSON.stringify({
    format: WORKSPACE_FILE_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    disclaimer: formatDisclaimer(unreadableRecordCount),
    unreadableRecordCount,
    workspace: data.workspace,
    assumptions: data.assumptions,
    topics,
    groups,
    ...mapTables<Partial<RecordLists<TableId>>>(otherTableIds, tableId =>
      data[tableId].slice().sort(compareIds),
    ),
  });
  assertRestorableSize(json);
  return json;
}
