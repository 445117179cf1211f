import type {ImportKind} from '../../domain/schemas';

export type FormatCommand = {
  kind: ImportKind;
  /** User-visible name of the format. */
  label: string;
  /** Shell command that prints the format. */
  command: string;
};

const DESCRIBE_GROUP_COMMAND =
  'date -u; kafka-consumer-groups.sh --bootstrap-server "$BOOTSTRAP" --describe --group "$GROUP"';

export const FORMAT_COMMANDS: readonly FormatCommand[] = [
  {kind: 'groupsDescribe', label: 'Kafka consumer groups', command: DESCRIBE_GROUP_COMMAND},
  {
    kind: 'topicsDescribe',
    label: 'Kafka topics',
    command: 'kafka-topics.sh --bootstrap-server "$BOOTSTRAP" --describe',
  },
  {kind: 'rpkGroupDescribe', label: 'rpk groups', command: 'date -u; rpk group describe "$GROUP"'},
  {kind: 'rpkTopicList', label: 'rpk topics', command: 'rpk topic list'},
  {kind: 'kcatMetadata', label: 'kcat metadata', command: 'kcat -b "$BOOTSTRAP" -L -J'},
  {
    kind: 'strimziYaml',
    label: 'Strimzi topics',
    command: 'kubectl get kafkatopics -n "$NAMESPACE" -o yaml',
  },
  {
    kind: 'kafkaExporter',
    label: 'kafka_exporter metrics',
    command: 'date -u; curl -s "$EXPORTER_HOST:9308/metrics"',
  },
];
