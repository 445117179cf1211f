import {isInternalTopic} from '../capacity/capacity';
import type {Change, Topic} from '../schemas';
import {isDecrease} from './entityChanges';

/** A reason why a topic change must not run, whatever its disposition. */
export type ChangeBlocker = 'internalTopic' | 'partitionDecrease' | 'belowMinInSyncReplicas';

export function findChangeBlocker(change: Change, topic: Topic): ChangeBlocker | null {
  if (isInternalTopic(topic.name)) {
    return 'internalTopic';
  }
  if (change.field === 'partitions') {
    return isDecrease(change) ? 'partitionDecrease' : null;
  }
  return topic.minInSyncReplicas !== null && change.proposedValue < topic.minInSyncReplicas
    ? 'belowMinInSyncReplicas'
    : null;
}

/** Returns each distinct blocker of the `changes` that belong to `topic`. */
export function listChangeBlockers(changes: readonly Change[], topic: Topic): ChangeBlocker[] {
  const blockers = changes
    .filter(change => change.entityId === topic.id)
    .map(change => findChangeBlocker(change, topic))
    .filter(blocker => blocker !== null);
  return Array.from(new Set(blockers));
}
