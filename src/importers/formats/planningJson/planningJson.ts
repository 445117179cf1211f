import {z} from 'zod';
import {parseNumber} from '../../../domain/parseNumber';
import {scoringAssumptionsSchema} from '../../../domain/schemas';
import type {AssumptionValues} from '../../../domain/schemas';
import {truncateText} from '../../../domain/text';
import {formatList} from '../../../presentation/formatting';
import {ImportError} from '../../ImportError';
import type {ParsedGroup, ParsedRecords, ParsedTopic} from '../../types';
import {assertRecordCount} from '../../validateRecords';
import type {ImportFormat} from '../types';
import {isJsonObject, parseGroupEntries, parseTopicEntries} from './planningJsonEntries';
import type {JsonObject} from './planningJsonEntries';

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

/** Parses `{topics, groups, assumptions?}`. The records still need `validateRecords`. */
export function parsePlanningJson(document: unknown): ParsedRecords {
  if (!isJsonObject(document)) {
    throw createShapeError('The JSON is not an object.');
  }
  const topicEntries = getEntries(document, 'topics');
  const groupEntries = getEntries(document, 'groups');
  if (topicEntries.length + groupEntries.length === 0) {
    throw createShapeError('The JSON has no topics and no groups.');
  }
  assertRecordCount(topicEntries.length + groupEntries.length);

  const topics = parseTopicEntries(topicEntries);
  const groups = parseGroupEntries(groupEntries, topicEntries);
  const ignoredDocumentKeys = Object.keys(document).filter(key => !DOCUMENT_KEYS.includes(key));
  const ignoredKeys = [
    ...new Set(ignoredDocumentKeys.concat(topics.ignoredKeys, groups.ignoredKeys)),
  ];
  const ignoredKeysText = formatList(ignoredKeys.map(key => `"${key}"`));
  return {
    kind: 'planningJson',
    topics: topics.records as ParsedTopic[],
    groups: groups.records as ParsedGroup[],
    assumptions: parseAssumptions(document.assumptions ?? {}),
    rowErrors: topics.rowErrors.concat(groups.rowErrors),
    warnings:
      ignoredKeys.length === 0
        ? []
        : [truncateText(`Unknown keys are left out: ${ignoredKeysText}.`, MAX_WARNING_LENGTH)],
  };
}

export const PLANNING_JSON_FORMAT: ImportFormat = {kind: 'planningJson', label: 'Planning JSON'};
