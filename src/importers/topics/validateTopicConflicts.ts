import {mapTasks} from '../../tasks/mapTasks';
import type {IncrementalTask} from '../../tasks/runTask';
import type {ParsedRecords} from '../types';
import {validateRecords} from '../validateRecords';

/** A name with an invalid description becomes a row error, and leaves its conflict. */
export function* validateTopicConflicts<Records extends ParsedRecords>(
  records: Records,
): IncrementalTask<Records> {
  const {kind, topicConflicts = []} = records;
  const results = yield* mapTasks(
    topicConflicts.flatMap(({options}) => options),
    ({topics}) =>
      validateRecords<ParsedRecords>({kind, topics, groups: [], rowErrors: [], warnings: []}),
  );
  const rowErrors = results.flatMap(result => result.rowErrors);
  if (rowErrors.length === 0) {
    return records;
  }
  const invalidNames = new Set(rowErrors.map(error => error.name));
  const validConflicts = topicConflicts
    .map(({cause, options}) => ({
      cause,
      options: options.map(option => ({
        label: option.label,
        topics: option.topics.filter(topic => !invalidNames.has(topic.name)),
      })),
    }))
    .filter(({options}) => options.every(option => option.topics.length > 0));
  return {
    ...records,
    topicConflicts: validConflicts,
    rowErrors: records.rowErrors.concat(rowErrors),
  };
}
