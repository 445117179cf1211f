import {ImportError} from '../ImportError';

type Refusal = {reason: string; remedy: string};

/** A format is recognized within this many leading characters. */
const SEARCH_LENGTH = 8_000;

export const TOPIC_REMEDY =
  'Run kafka-topics.sh --describe or rpk topic list, and import the output.';
const GROUP_REMEDY =
  'Run kafka-consumer-groups.sh --describe or rpk group describe, and import the output.';

function describeOtherTool(formatName: string, remedy: string): Refusal {
  return {reason: `This is ${formatName}, which the app does not read.`, remedy};
}

/** Output of a supported tool that lacks the figures. */
const INCOMPLETE_OUTPUTS: (Refusal & {pattern: RegExp})[] = [
  {
    pattern: /^[ \t]*(?:GROUP\s+)?CONSUMER-ID\s.*#PARTITIONS/m,
    reason: 'This is the output of --members, which has no offsets or lag.',
    remedy: 'Run kafka-consumer-groups.sh --describe without --members.',
  },
  {
    pattern: /^[ \t]*(?:GROUP\s+)?COORDINATOR\s+(?:\(ID\)|ASSIGNMENT-STRATEGY)/m,
    reason: 'This is the output of --state, which has no offsets or lag.',
    remedy: 'Run kafka-consumer-groups.sh --describe without --state.',
  },
  {
    pattern: /^[ \t]*(?:GROUP\s+)?TOPIC\s+PARTITION\s+NEW-OFFSET/m,
    reason: 'This is the output of --reset-offsets, which has no lag.',
    remedy: 'Run kafka-consumer-groups.sh --describe.',
  },
  {
    pattern: /^[ \t]*(?:GROUP\s+)?TOPIC\s+PARTITION\s+(?:LEADER-EPOCH\s+)?CURRENT-/m,
    reason: 'The table has no rows with a lag.',
    remedy: 'Copy the header and the rows in full. Widen the terminal if the lines wrap.',
  },
  {
    pattern: /^[ \t#]*(?:GROUP +)?(?:PARTITION|TOPIC) +(?:CURRENT-OFFSET|LAG +CONSUMER-ID)/m,
    reason: 'The table of offsets lacks its TOPIC or its PARTITION column.',
    remedy: 'Run kafka-consumer-groups.sh --describe again, and keep both columns.',
  },
  {
    pattern:
      /^[ \t]*(?:Error: |Warning: )?Consumer group .* (?:does not exist|has no active members|is rebalancing)/m,
    reason: 'The output has a notice about the group, but no table of offsets.',
    remedy: 'Check the group id with kafka-consumer-groups.sh --list, then run --describe again.',
  },
  {
    pattern: /^[ \t]*(?:COORDINATOR(?:-NODE)?|TOTAL-LAG) +\d+\s*$/m,
    reason: 'This is a group summary from rpk, which has no offsets.',
    remedy: 'Run rpk group describe without --print-summary or --print-lag-per-topic.',
  },
  {
    pattern: /^[ \t]*BROKER +GROUP\b|kafka-consumer-groups.* --list/m,
    reason: 'This is a list of groups, which has no offsets.',
    remedy: GROUP_REMEDY,
  },
  {
    pattern: /kafka-topics.* --list/,
    reason: 'This is the output of --list, which has only names.',
    remedy: TOPIC_REMEDY,
  },
  {
    pattern: /^Kind: +KafkaTopic|(?:kubectl|oc) .*get (?:kafkatopics?|kt)\b/m,
    reason: 'This view of kubectl lacks the exact settings of each KafkaTopic.',
    remedy: 'Run kubectl get kafkatopics -o yaml.',
  },
];

/** A specific pattern precedes a general one. */
const OTHER_TOOLS: [pattern: RegExp, formatName: string, remedy: string][] = [
  [
    /^[ \t#+~-]*(?:resource|module|variable) "\w*(?:kafka|topic)\w*"/im,
    'a Terraform file',
    TOPIC_REMEDY,
  ],
  [/^context:[^]*^projects:/m, 'a JulieOps topology', TOPIC_REMEDY],
  [/^apiVersion: *["']?[\w.]*jikkou/m, 'a Jikkou resource', TOPIC_REMEDY],
  [/^apiVersion: *["']?[\w.]*crossplane/m, 'a Crossplane resource', TOPIC_REMEDY],
  [/^[ -]*kind: *["']?Topic\b/m, 'the Topic resource of another operator', TOPIC_REMEDY],
  [/^meta:[^]*^spec:[^]*^ +partitions:/m, 'a topicctl file', TOPIC_REMEDY],
  [
    / NEWEST_OFFSET .* CONSUMER_OFFSET |^CONSUMER_GROUP {2,}TOPICS/m,
    'the output of kafkactl',
    GROUP_REMEDY,
  ],
  [
    /^[ \t]*(?:TOPIC {2,}PARTITIONS {2,}REPLICATION FACTOR|PARTITION +OLDEST_OFFSET )/m,
    'the output of kafkactl',
    TOPIC_REMEDY,
  ],
  [/^[ \t]*Partition +Group Offset +High Watermark/m, 'the output of kaf', GROUP_REMEDY],
  [/^[ \t]*Partition +High Watermark +Leader/m, 'the output of kaf', TOPIC_REMEDY],
  [
    /^[ \t]*Group +Topic +Pid +Offset +logSize/m,
    'the output of ConsumerOffsetChecker',
    GROUP_REMEDY,
  ],
  [/^(?:kafka_)?burrow_\w+\{/m, "Burrow's metrics page", GROUP_REMEDY],
  [/^kminion_\w+\{/m, "KMinion's metrics page", GROUP_REMEDY],
  [/^kafka_consumergroup_group_\w+\{/m, "Kafka Lag Exporter's metrics page", GROUP_REMEDY],
  [
    /^(?:kafka_(?:server|log|consumer|cluster)|redpanda|vectorized)_\w+\{/m,
    'the metrics page of a broker or a client',
    GROUP_REMEDY,
  ],
  [/^[a-z_][\w.-]*:\d+:\d+\s*$/im, 'the output of kafka-get-offsets.sh', GROUP_REMEDY],
  [
    /kafka-topics[^"\n]* --create|^[^"\n]*rpk topic create /m,
    'a script that creates topics',
    TOPIC_REMEDY,
  ],
  [/^[ \t]*partitions?(?:_count)? += /m, 'a Terraform or other configuration file', TOPIC_REMEDY],
  [
    /^[ -]*(?:num[._]?)?partitions?(?:_?count)?: +\S+\s*$/im,
    "another tool's YAML, such as Helm values",
    TOPIC_REMEDY,
  ],
];

const UNSUPPORTED_OUTPUTS = INCOMPLETE_OUTPUTS.concat(
  OTHER_TOOLS.map(([pattern, formatName, remedy]) => ({
    pattern,
    ...describeOtherTool(formatName, remedy),
  })),
);

/** A document has every one of its `keys`. */
const OTHER_JSON_DOCUMENTS: [keys: string[], formatName: string, remedy: string][] = [
  [['totallag'], "Burrow's consumer status", GROUP_REMEDY],
  [['error', 'message', 'request'], 'a response of Burrow', GROUP_REMEDY],
  [['cluster_id', 'consumer_group_id'], "the JSON of Confluent's REST API", GROUP_REMEDY],
  [['terraform_version'], 'a Terraform state or plan', TOPIC_REMEDY],
  [['cluster_id', 'topic_name'], "the JSON of Confluent's REST API", TOPIC_REMEDY],
  [['offsetLag', 'coordinator'], 'the JSON of AKHQ', GROUP_REMEDY],
  [['context', 'projects'], 'a JulieOps topology', TOPIC_REMEDY],
];

function createRefusal({reason, remedy}: Refusal): ImportError {
  return new ImportError('unreadable', reason, remedy);
}

/** Returns an error that names the format of `text` and what to run instead, if it is a known one. */
export function findUnsupportedOutputError(text: string): ImportError | null {
  const leadingText = text.slice(0, SEARCH_LENGTH);
  const output = UNSUPPORTED_OUTPUTS.find(({pattern}) => pattern.test(leadingText));
  return output ? createRefusal(output) : null;
}

/** `findUnsupportedOutputError` for JSON. */
export function findUnsupportedJsonError(text: string): ImportError | null {
  const document = OTHER_JSON_DOCUMENTS.find(([keys]) =>
    keys.every(key => text.includes(`"${key}":`)),
  );
  return document ? createRefusal(describeOtherTool(document[1], document[2])) : null;
}
