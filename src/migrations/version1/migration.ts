import type {Evidence} from '../../domain/schemas';
import {visitItems} from '../../tasks/passes';
import type {RecordMigration} from '../types';
import {migrateTopic} from './migrateTopic';
import {VERSION_1_SCHEMAS} from './schemas';
import type {Version1Tables} from './schemas';

export const VERSION_1_MIGRATION: RecordMigration = {
  schemas: VERSION_1_SCHEMAS,

  *migrateTables(tables: Version1Tables) {
    const evidence: Evidence[] = [];
    // Version 1 does not record whether the user wrote an entry.
    yield* visitItems(tables.evidence, entry => evidence.push({...entry, isPinned: true}));
    return {...tables, topics: tables.topics.map(migrateTopic), evidence};
  },
};
