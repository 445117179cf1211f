import type {TopicResource} from '../../domain/schemas';
import type {Version1Tables} from './schemas';

type Version1Topic = Version1Tables['topics'][number];

/** Version 1 read every KafkaTopic as one that Strimzi manages. */
export function migrateTopic({
  strimziResource,
  ...fields
}: Version1Topic): Omit<Version1Topic, 'strimziResource'> & {topicResource: TopicResource | null} {
  return {
    ...fields,
    topicResource: strimziResource && {...strimziResource, operator: 'strimzi', isManaged: true},
  };
}
