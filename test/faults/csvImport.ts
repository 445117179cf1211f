import {parseImport} from '../../src/importers/parseImport';
import {applyImport} from '../../src/store/commands/applyImport';
import {runTask} from '../../src/tasks/runTask';

/** Imports `text` through the real parser and planner. */
export function importText(store, text, mode = 'merge') {
  return applyImport(store, runTask(parseImport(text)), {
    fileName: 'cluster.csv',
    mode,
    createsMissingTopics: true,
    groupId: null,
    intervalSeconds: null,
    keepsStoredTopics: false,
  });
}

/** Returns a topics CSV with `topicCount` rows, named from `topic.${firstIndex}` upward. */
export function buildTopicsCsv(topicCount, firstIndex = 0) {
  const rows = Array.from({length: topicCount}, (_, index) => `topic.${firstIndex + index},6,3`);
  return ['name,partitions,replication_factor', ...rows].join('\n');
}
