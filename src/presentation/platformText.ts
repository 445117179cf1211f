import type {KafkaPlatform} from '../domain/schemas';

export const PLATFORM_LABELS: Record<KafkaPlatform, string> = {
  kafka: 'Apache Kafka',
  strimzi: 'Strimzi',
  msk: 'Amazon MSK',
  redpanda: 'Redpanda',
  confluentCloud: 'Confluent Cloud',
};
