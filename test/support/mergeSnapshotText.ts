import {mergeSnapshot} from '../../src/importers/offsets/mergeSnapshot';
import {buildGroup, TEST_TIMESTAMP} from './builders';
import {formatGroupTable, parseLines} from './kafkaSamples';

const FIRST_CAPTURE_MS = Date.parse('2026-06-03T15:00:00Z');

/** Returns a timestamp `elapsedSeconds` after 15:00 UTC, and a table of `rows` below it. */
export function formatTimedTable(elapsedSeconds, ...rows) {
  const timestamp = new Date(FIRST_CAPTURE_MS + elapsedSeconds * 1000).toISOString();
  return `${timestamp}\n${formatGroupTable(...rows)}`;
}

/** Parses `lines` and merges their first group into `storedGroup`. */
export function mergeLines(storedGroup, lines, contextOverrides = {}) {
  const context = {importedAt: TEST_TIMESTAMP, intervalSeconds: null, ...contextOverrides};
  return mergeSnapshot(storedGroup, parseLines(...lines).groups[0], context);
}

/** Returns the group that importing `lines` into an empty workspace stores. */
export function buildImportedGroup(...lines) {
  const unknownFields = {consumers: null, perConsumerRate: null, produceRate: null};
  return buildGroup({...unknownFields, ...mergeLines(undefined, lines).fields});
}
