import type {EntityType} from '../../../domain/schemas';
import type {ImportPlan} from '../../../importers/plan/types';
import type {RowError} from '../../../importers/types';

export type PreviewValues = Readonly<Record<string, unknown>>;

export type PreviewRow = {
  type: 'row';
  entityType: EntityType;
  lineNumber: number;
  values: PreviewValues;
  error?: RowError;
};

type PreviewItem = PreviewRow | {type: 'header'; entityType: EntityType};

/** Lists the failed rows, then the accepted ones, with a header wherever the columns change. */
export function listPreviewItems(plan: ImportPlan): PreviewItem[] {
  const items: PreviewItem[] = [];

  function addRow(
    entityType: EntityType,
    lineNumber: number,
    values: PreviewValues,
    error?: RowError,
  ): void {
    if (items[items.length - 1]?.entityType !== entityType) {
      items.push({type: 'header', entityType});
    }
    items.push({type: 'row', entityType, lineNumber, values, error});
  }

  // Failed topics come last among the errors, so that they share a header with accepted topics.
  for (const entityType of ['group', 'topic'] as const) {
    plan.rowErrors
      .filter(error => error.entityType === entityType)
      .forEach(error => addRow(entityType, error.lineNumber, error.values ?? {}, error));
  }
  plan.acceptedTopics.forEach(topic => addRow('topic', topic.lineNumber, topic));
  plan.acceptedGroups.forEach(group => addRow('group', group.lineNumber, group));
  return items;
}
