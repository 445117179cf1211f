import {visitItems} from '../../tasks/passes';
import {scaleProgress} from '../../tasks/runTask';
import type {RecordMigration} from '../types';
import {migrateDecisions} from './migrateDecisions';
import {migrateGroups} from './migrateGroups';
import {migrateTopic} from './migrateTopic';
import {VERSION_1_SCHEMAS} from './schemas';
import type {Version1Tables} from './schemas';

export const VERSION_1_MIGRATION: RecordMigration = {
  schemas: VERSION_1_SCHEMAS,

  *migrateTables(tables: Version1Tables) {
    const {groups, groupsByRecordId, evidence} = yield* scaleProgress(
      migrateGroups(tables),
      0,
      0.5,
    );
    const getEntityId = (recordId: string): string =>
      groupsByRecordId.get(recordId)?.id ?? recordId;
    // Version 1 does not record whether the user wrote an entry.
    const evidenceMigration = visitItems(tables.evidence, entry =>
      evidence.push({...entry, entityId: getEntityId(entry.entityId), isPinned: true}),
    );
    yield* scaleProgress(evidenceMigration, 0.5, 0.7);
    const {decisions, originsByTopicId} = yield* scaleProgress(
      migrateDecisions(tables, groupsByRecordId),
      0.7,
      1,
    );
    const topics = tables.topics.map(topic =>
      Object.assign(migrateTopic(topic), {proposalOrigins: originsByTopicId.get(topic.id) ?? []}),
    );
    return {...tables, topics, groups, evidence, decisions};
  },
};
