import {subHours} from 'date-fns/subHours';
import {listEntityChanges} from '../../../domain/decisions/entityChanges';
import {createGroup, createSubscription, createTopic} from '../../../domain/schemas';
import type {Decision, Evidence} from '../../../domain/schemas';
import {
  createEmptyWorkspaceData,
  createEntityLookup,
} from '../../../domain/workspace/workspaceData';
import type {CreationContext, WorkspaceData} from '../../../domain/workspace/workspaceData';
import {addSampleCluster} from './sampleCluster';
import {addSampleIncident} from './sampleIncident';
import {SAMPLE_DECISIONS, SAMPLE_EVIDENCE, SAMPLE_GROUPS, SAMPLE_TOPICS} from './sampleRecords';
import {createSampleTraffic} from './sampleTraffic';

export function createSampleWorkspaceData(context: CreationContext): WorkspaceData {
  const {createId, timestamp} = context;
  const emptyData = createEmptyWorkspaceData('Sample: peak season', context);
  const workspaceId = emptyData.workspace.id;

  const topics = SAMPLE_TOPICS.map(fields =>
    createTopic({
      ...fields,
      id: createId(),
      workspaceId,
      traffic: createSampleTraffic(fields, timestamp),
    }),
  );
  const topicIds = new Map(topics.map(topic => [topic.name, topic.id]));
  const groups = SAMPLE_GROUPS.map(fields =>
    createGroup({
      ...fields,
      id: createId(),
      workspaceId,
      subscriptions: fields.topics.map(values =>
        createSubscription({...values, topicId: topicIds.get(values.topicName)}),
      ),
    }),
  );
  const lookup = createEntityLookup({topics, groups});

  function findEntity(entityName: string): Pick<Evidence, 'entityType' | 'entityId'> {
    const entityId =
      topicIds.get(entityName) ?? groups.find(group => group.groupId === entityName)?.id;
    if (entityId === undefined) {
      throw new Error(`Sample record not found: entityName=${entityName}`);
    }
    return {entityType: topicIds.has(entityName) ? 'topic' : 'group', entityId};
  }

  const evidence = SAMPLE_EVIDENCE.map(({entityName, ...fields}): Evidence => ({
    id: createId(),
    ...findEntity(entityName),
    ...fields,
    addedAt: timestamp,
    isPinned: true,
  }));

  const decisions = SAMPLE_DECISIONS.map(({entityName, ageHours, ...fields}): Decision => {
    const {entityType, entityId} = findEntity(entityName);
    const createdAt = subHours(timestamp, ageHours).toISOString();
    const changes = listEntityChanges({entityType, entityId}, lookup);
    const isFinal = fields.disposition === 'accepted' || fields.disposition === 'rejected';
    return {
      id: createId(),
      workspaceId,
      ...fields,
      entityType,
      entityId,
      createdAt,
      decidedAt: isFinal ? createdAt : null,
      entityName,
      titleBasis: changes,
      rationaleBasis: changes,
      entries: changes.map(change => ({change, outcome: null})),
    };
  });

  return addSampleCluster(
    addSampleIncident({...emptyData, topics, groups, evidence, decisions}, context),
    context,
  );
}
