import {z} from 'zod';

/** A Kubernetes resource of the kind `KafkaTopic`. */
export const topicResourceSchema = z.object({
  /** `metadata.name`. */
  name: z.string().min(1),
  /** `metadata.namespace`. */
  namespace: z.string().nullable(),
  /** The operator that owns the resource's API group, unless that is Strimzi. */
  operator: z.enum(['confluent', 'koperator', 'aiven']).optional(),
});

export type TopicResource = z.infer<typeof topicResourceSchema>;

export type TopicOperator = NonNullable<TopicResource['operator']> | 'strimzi';

export function getTopicOperator(resource: TopicResource): TopicOperator {
  return resource.operator ?? 'strimzi';
}
