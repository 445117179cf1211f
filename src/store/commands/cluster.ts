import {createTopicSummarizer} from '../../domain/cluster/health';
import {createBroker, createCluster} from '../../domain/schemas';
import type {Broker, Cluster, Topic} from '../../domain/schemas';
import type {RecordChanges} from '../../domain/workspace/workspaceData';
import {visitItems} from '../../tasks/passes';
import {runTaskInSlices} from '../../tasks/runTask';
import type {CommandContext, Commit, WorkspaceStore} from '../types';

export type ClusterSettings = Partial<Omit<Cluster, 'id' | 'brokers' | 'placementRevision'>>;

export function saveClusterSettings(
  store: WorkspaceStore,
  settings: ClusterSettings,
): Promise<Commit | null> {
  return store.runCommand(({queries}) => ({
    clusters: {upserts: [createCluster({...queries.getCluster(), ...settings})]},
  }));
}

/** Racks decide which replicas share one, so this also updates the summary of each affected topic. */
async function buildBrokerChanges(
  context: CommandContext,
  brokerId: number,
  broker: Broker | null,
): Promise<RecordChanges> {
  const {queries} = context;
  const cluster = queries.getCluster() ?? createCluster();
  const brokers = cluster.brokers
    .filter(({id}) => id !== brokerId)
    .concat(broker ?? [])
    .sort((left, right) => left.id - right.id);
  const storedRack = cluster.brokers.find(({id}) => id === brokerId)?.rack ?? null;
  const placements =
    storedRack === (broker?.rack ?? null) ? [] : await context.loadRecords('placements');

  const summarizeTopic = createTopicSummarizer(brokers);
  const changedTopics: Topic[] = [];
  await runTaskInSlices(
    visitItems(placements, placement => {
      const storedTopic = queries.getTopic(placement.entityId);
      const topic = storedTopic && summarizeTopic(storedTopic, placement);
      if (topic !== undefined && topic !== storedTopic) {
        changedTopics.push(topic);
      }
    }),
  );
  return {clusters: {upserts: [{...cluster, brokers}]}, topics: {upserts: changedTopics}};
}

/** Adds the broker, or updates the one with the same id. */
export function saveBroker(
  store: WorkspaceStore,
  fields: Pick<Broker, 'id'> & Partial<Broker>,
): Promise<Commit | null> {
  return store.runCommand(context => {
    const storedBroker = context.queries.getCluster()?.brokers.find(({id}) => id === fields.id);
    return buildBrokerChanges(context, fields.id, createBroker({...storedBroker, ...fields}));
  });
}

export function deleteBroker(store: WorkspaceStore, brokerId: number): Promise<Commit | null> {
  return store.runCommand(context => buildBrokerChanges(context, brokerId, null));
}
