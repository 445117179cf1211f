import {visitItems} from '../../tasks/passes';
import {scaleProgress} from '../../tasks/runTask';
import type {RecordMigration} from '../types';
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
    yield* scaleProgress(evidenceMigration, 0.5, 1);
    const decisions = tables.decisions.map(decision => ({
      ...decision,
      entityId: decision.entityId && getEntityId(decision.entityId),
      decidedChanges:
        decision.decidedChanges?.map(change => ({
          ...change,
          entityId: getEntityId(change.entityId),
        })) ?? null,
    }));
    return {...tables, topics: tables.topics.map(migrateTopic), groups, evidence, decisions};
  },
};
