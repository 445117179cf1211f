import {sortHistory} from '../../src/domain/incidents/history';
import {measureProgress} from '../../src/domain/incidents/progress';
import {buildTimeline} from '../../src/domain/incidents/timeline';
import {estimateRecovery} from '../../src/domain/recovery/estimateRecovery';
import {createWorkload} from '../../src/domain/recovery/workload';
import {describeProgress} from '../../src/presentation/incidents/progressText';
import {describeEvent} from '../../src/presentation/incidents/timelineText';
import {applyImport} from '../../src/store/commands/applyImport';
import {buildImportOptions, parseText} from './importText';
import {formatCaptureTime} from './mergeSnapshotText';
import {openTestWorkspace} from './testWorkspace';

/** Opens an empty workspace for the group `groupId`. Times are seconds after 15:00 UTC. */
export async function openIncidentWorkspace(groupId = 'billing', records = {}) {
  const {services, catalog, store} = await openTestWorkspace(records);
  const getGroup = () => store.getQueries().findGroupByGroupId(groupId);
  const getNow = () => services.clock.getCurrentTime();
  const setTime = seconds => services.clock.setCurrentTime(new Date(formatCaptureTime(seconds)));

  async function importAt(seconds, text, options = {}) {
    setTime(seconds);
    return applyImport(
      store,
      await parseText(text),
      buildImportOptions({createsMissingTopics: true, ...options}),
    );
  }

  function getWorkload() {
    const queries = store.getQueries();
    return createWorkload(getGroup(), queries, queries.getAssumptions());
  }

  async function loadRecords() {
    const entityIds = [getGroup().id];
    return {
      history: sortHistory((await store.loadRecords('snapshotTotals', entityIds)).data),
      entries: (await store.loadRecords('incidentEntries', entityIds)).data,
    };
  }

  async function loadProgress() {
    const workload = getWorkload();
    const {history} = await loadRecords();
    const progress = measureProgress(
      estimateRecovery(workload, workload.currentPlan),
      history,
      getNow(),
    );
    return {...progress, status: describeProgress(progress, getNow())};
  }

  async function loadTimeline() {
    return buildTimeline(getGroup(), await loadRecords(), store.getQueries(), getNow());
  }

  return {
    services,
    catalog,
    store,
    getGroup,
    getWorkload,
    setTime,
    importAt,
    loadRecords,
    loadProgress,
    loadTimeline,
  };
}

/** Returns "15:01 Lag 1.2M" for each of `events`, in UTC. */
export function formatEvents(events) {
  const formatTime = timestamp => timestamp.slice(11, 16);
  return events.map(
    event => `${formatTime(event.occurredAt)} ${describeEvent(event, formatTime).title}`,
  );
}
