import type {ImportKind} from '../../domain/schemas';

export type FormatCommand = {
  kind: ImportKind;
  /** User-visible name of the format. */
  label: string;
  /** Shell command that prints the format. */
  command: string;
};

/** Joins `lines` with shell line continuations, so that no option wraps on a narrow phone. */
function joinCommandLines(...lines: string[]): string {
  return lines.join(' \\\n  ');
}

export const FORMAT_COMMANDS: readonly FormatCommand[] = [
  {
    kind: 'groupsDescribe',
    label: 'Kafka consumer groups',
    command: joinCommandLines(
      'date -u; kafka-consumer-groups.sh',
      '--bootstrap-server "$BOOTSTRAP"',
      '--describe --group "$GROUP"',
    ),
  },
  {
    kind: 'topicsDescribe',
    label: 'Kafka topics',
    command: joinCommandLines('kafka-topics.sh --describe', '--bootstrap-server "$BOOTSTRAP"'),
  },
  {kind: 'rpkGroupDescribe', label: 'rpk groups', command: 'date -u; rpk group describe "$GROUP"'},
  {kind: 'rpkTopicList', label: 'rpk topics', command: 'rpk topic list'},
  {kind: 'kcatMetadata', label: 'kcat metadata', command: 'kcat -b "$BOOTSTRAP" -L -J'},
  {
    kind: 'strimziYaml',
    label: 'Strimzi topics',
    command: joinCommandLines('kubectl get kafkatopics', '-n "$NAMESPACE" -o yaml'),
  },
  {
    kind: 'kafkaExporter',
    label: 'kafka_exporter metrics',
    command: joinCommandLines('date -u; curl -s', '"$EXPORTER_HOST:9308/metrics"'),
  },
];
