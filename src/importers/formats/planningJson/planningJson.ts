import {z} from 'zod';
import {parseNumber} from '../../../domain/parseNumber';
import {scoringAssumptionsSchema} from '../../../domain/schemas';
import type {AssumptionValues} from '../../../domain/schemas';
import {truncateText} from '../../../domain/text';
import {formatList} from '../../../presentation/formatting';
import {ImportError} from '../../ImportError';
import type {ParsedGroup, ParsedRecords, ParsedTopic} from '../../types';
import {assertRecordCount} from '../../validateRecords';
import type {ImportFormat, Reader} from '../types';
import {readPartitionFields, readTopicId} from './groupEntryFields';
import {isJsonObject} from './jsonValues';
import type {JsonObject} from './jsonValues';
import {createEntryReader} from './planningJsonEntries';

const MAX_WARNING_LENGTH = 200;

const DOCUMENT_KEYS = ['topics', 'groups', 'assumptions'];

const partialAssumptionsSchema = z.strictObject(scoringAssumptionsSchema.shape).partial();

function createShapeError(reason: string): ImportError {
  return new ImportError(
    'unreadable',
    reason,
    'Planning JSON has the form {"topics": […], "groups": […]}, with optional "assumptions".',
  );
}

function getEntries(document: JsonObject, key: string): unknown[] {
  const entries = document[key] ?? [];
  if (!Array.isArray(entries)) {
    throw createShapeError(`"${key}" is not a list.`);
  }
  return entries;
}

/** Drops null values and converts numbers that are written as text. */
function normalizeAssumptions(assumptions: JsonObject): JsonObject {
  return Object.fromEntries(
    Object.entries(assumptions)
      .filter(([, value]) => value !== null)
      .map(([key, value]) => {
        const number = typeof value === 'string' ? parseNumber(value) : null;
        return [key, number?.kind === 'number' ? number.value : value];
      }),
  );
}

function parseAssumptions(value: unknown): Partial<AssumptionValues> {
  if (!isJsonObject(value)) {
    throw createShapeError('"assumptions" is not an object.');
  }
  const result = partialAssumptionsSchema.safeParse(normalizeAssumptions(value));
  if (!result.success) {
    const reasons = result.error.issues.map(issue =>
      issue.code === 'unrecognized_keys'
        ? `"${truncateText(issue.keys.join('", "'), MAX_WARNING_LENGTH)}" is not an assumption.`
        : issue.message,
    );
    throw new ImportError(
      'unreadable',
      [...new Set(reasons)].join(' '),
      'Correct "assumptions", as in {"perPartitionMBps": 10, "targetUtilization": 0.7}.',
    );
  }
  delete result.data.workspaceId;
  return result.data;
}

function describeIgnoredKeys(keys: readonly string[]): string[] {
  const keysText = formatList([...new Set(keys)].map(key => `"${key}"`));
  return keys.length === 0
    ? []
    : [truncateText(`Unknown keys are left out: ${keysText}.`, MAX_WARNING_LENGTH)];
}

/** Parses `{topics, groups, assumptions?}`. The records still need `validateRecords`. */
export function createPlanningJsonReader(document: unknown): Reader {
  if (!isJsonObject(document)) {
    throw createShapeError('The JSON is not an object.');
  }
  const topicEntries = getEntries(document, 'topics');
  const groupEntries = getEntries(document, 'groups');
  if (topicEntries.length + groupEntries.length === 0) {
    throw createShapeError('The JSON has no topics and no groups.');
  }
  assertRecordCount(topicEntries.length + groupEntries.length);

  const assumptions = parseAssumptions(document.assumptions ?? {});
  const ignoredDocumentKeys = Object.keys(document).filter(key => !DOCUMENT_KEYS.includes(key));

  const topicNamesById = new Map<unknown, unknown>();
  const topicReader = createEntryReader(topicEntries, 'topic', (entry, record) => {
    topicNamesById.set(entry.id, record.name);
    return null;
  });
  const groupReader = createEntryReader(
    groupEntries,
    'group',
    (entry, record) =>
      readTopicId(entry, record, topicNamesById) ?? readPartitionFields(entry, record),
  );

  function getRecords(): ParsedRecords {
    const topics = topicReader.getRecords();
    const groups = groupReader.getRecords();
    return {
      kind: 'planningJson',
      topics: topics.records as ParsedTopic[],
      groups: groups.records as ParsedGroup[],
      assumptions,
      rowErrors: topics.rowErrors.concat(groups.rowErrors),
      warnings: [
        ...topics.warnings.listSummaries('Topic entry'),
        ...groups.warnings.listSummaries('Group entry'),
        ...describeIgnoredKeys([
          ...ignoredDocumentKeys,
          ...topics.ignoredKeys,
          ...groups.ignoredKeys,
        ]),
      ],
    };
  }

  return {passes: [...topicReader.passes, ...groupReader.passes], getRecords};
}

export const PLANNING_JSON_FORMAT: ImportFormat = {
  kind: 'planningJson',
  label: 'Planning JSON',
  needs: ['topics', 'lag'],
};
