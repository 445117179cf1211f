import type {Change, ConsumerGroup} from '../schemas';
import {sumBy} from '../sumBy';
import {getChangeKind} from './changeKinds';
import type {Entity} from './entities';

/** Returns the part of `change` for the topics that `group` still reads, or null without any. */
function omitUnreadTopics(change: Change<'produceRate'>, group: ConsumerGroup): Change | null {
  const readNames = new Set(
    group.subscriptions.filter(({isRetired}) => !isRetired).map(({topicName}) => topicName),
  );
  const topicValues = change.topicValues.filter(({topicName}) => readNames.has(topicName));
  if (topicValues.length === change.topicValues.length) {
    return change;
  }
  return topicValues.length === 0
    ? null
    : {
        ...change,
        topicValues,
        currentValue: change.currentValue && sumBy(topicValues, value => value.currentValue ?? 0),
        proposedValue: sumBy(topicValues, value => value.proposedValue),
      };
}

/** A group's produce rate also falls when it stops reading a topic, which applies no throttle. */
export function isChangeApplied(change: Change, entity: Entity): boolean {
  const kind = getChangeKind(change.field);
  if (!kind.isReached(change, entity)) {
    return false;
  }
  if (change.field !== 'produceRate' || !('subscriptions' in entity)) {
    return true;
  }
  const remainingChange = omitUnreadTopics(change, entity);
  return remainingChange !== null && kind.isReached(remainingChange, entity);
}
