import {isSameValue} from '../isSameValue';
import {topicSchema} from '../schemas';
import type {Topic} from '../schemas';

const CURRENT_TOPIC_FIELDS = (Object.keys(topicSchema.shape) as (keyof Topic)[]).filter(
  field => !field.startsWith('proposed') && field !== 'proposalOrigins',
);

/** True when the topics differ in nothing but their proposals. */
export function hasSameCurrentValues(left: Topic, right: Topic): boolean {
  return CURRENT_TOPIC_FIELDS.every(field => isSameValue(left[field], right[field]));
}
