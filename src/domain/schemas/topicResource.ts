import {z} from 'zod';

/** A Kubernetes resource of the kind `KafkaTopic`. */
export const topicResourceSchema = z.object({
  /** The operator that owns the resource's API group. Each one has its own `spec`. */
  operator: z.enum(['strimzi', 'confluent', 'koperator', 'aiven']),
  /** `metadata.name`. */
  name: z.string().min(1),
  /** `metadata.namespace`. */
  namespace: z.string().nullable(),
  /** False with `strimzi.io/managed: "false"`, when a change to the resource does not reach Kafka. */
  isManaged: z.boolean(),
});

export type TopicResource = z.infer<typeof topicResourceSchema>;

export type TopicOperator = TopicResource['operator'];

type ResourceHolder = {topicResource: TopicResource | null};

/** Returns the resource through which the topic must be changed, or null for Kafka's own tools. */
export function getManagingResource({topicResource}: ResourceHolder): TopicResource | null {
  return topicResource?.isManaged ? topicResource : null;
}

/** Returns the topic's resource only if Strimzi manages the topic. */
export function getStrimziResource(topic: ResourceHolder): TopicResource | null {
  const resource = getManagingResource(topic);
  return resource?.operator === 'strimzi' ? resource : null;
}
