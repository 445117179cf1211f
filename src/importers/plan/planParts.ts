import {TABLE_IDS} from '../../domain/workspace/tables';
import type {RecordChanges, TableChanges} from '../../domain/workspace/workspaceData';
import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import {planCluster} from './cluster/planCluster';
import {planTraffic} from './traffic/planTraffic';
import type {PartContext, PartPlan, PartPlans} from './types';

/** Returns the part's own key of `PartPlans`, or no key when the input has nothing for it. */
export type PartPlanner = (context: PartContext) => IncrementalTask<PartPlans>;

/** The planners of what an input holds besides topic and group rows. They run in this order. */
const PART_PLANNERS: readonly PartPlanner[] = [planCluster, planTraffic];

export function* planParts(context: PartContext): IncrementalTask<PartPlans> {
  const parts: PartPlans = {};
  const progressStep = 1 / PART_PLANNERS.length;
  for (const [index, planPart] of PART_PLANNERS.entries()) {
    const start = index * progressStep;
    Object.assign(parts, yield* scaleProgress(planPart(context), start, start + progressStep));
  }
  return parts;
}

export function listPartPlans(parts: PartPlans): PartPlan[] {
  return Object.values<PartPlan | undefined>(parts).filter(part => part !== undefined);
}

/** Returns `changes` with the writes of `parts` appended to each table. */
export function addPartChanges(changes: RecordChanges, parts: readonly PartPlan[]): RecordChanges {
  const tableEntries = TABLE_IDS.flatMap(tableId => {
    const sources: TableChanges<unknown>[] = [changes, ...parts.map(part => part.changes)]
      .map(source => source[tableId])
      .filter(source => source !== undefined);
    const upserts = sources.flatMap(source => source.upserts ?? []);
    const deletedIds = sources.flatMap(source => source.deletedIds ?? []);
    return sources.length === 0 ? [] : [[tableId, {upserts, deletedIds}]];
  });
  return {...changes, ...Object.fromEntries(tableEntries)};
}
