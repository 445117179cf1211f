import type {ChangeState} from '../../domain/decisions/changeStatus';
import {UNLIMITED_RETENTION} from '../../domain/schemas';
import type {Topic, TopicSettings} from '../../domain/schemas';
import {MS_PER_HOUR} from '../../domain/traffic/timeZone';
import {formatCount} from '../../presentation/formatting';
import {buildDescribeTopicCommand} from '../commands/kafkaCommands';
import {quoteShellArgument} from '../commands/shellQuoting';
import {buildParagraph, buildText, createCommandBlock} from './blocks';
import type {RunbookStep} from './types';

/** Returns `key=value` for each setting that is not left to the cluster's default. */
function listTopicConfigs({
  retentionHours,
  retentionBytes,
  cleanupPolicy,
  minInSyncReplicas,
}: TopicSettings): string[] {
  const retentionMs =
    retentionHours === null || retentionHours === UNLIMITED_RETENTION
      ? retentionHours
      : Math.round(retentionHours * MS_PER_HOUR);
  return Object.entries({
    'retention.ms': retentionMs,
    'retention.bytes': retentionBytes && Math.round(retentionBytes),
    'cleanup.policy': cleanupPolicy,
    'min.insync.replicas': minInSyncReplicas,
  }).flatMap(([key, value]) => (value === null ? [] : `${key}=${value}`));
}

/** With `--create`, `--topic` is a name and not a regular expression. */
function buildCreateTopicCommand(topicName: string, settings: TopicSettings): string {
  return [
    `kafka-topics.sh --bootstrap-server "$BOOTSTRAP" --create --topic ${quoteShellArgument(topicName)}`,
    `--partitions ${settings.partitions}`,
    ...(settings.replicationFactor === null
      ? []
      : [`--replication-factor ${settings.replicationFactor}`]),
    ...listTopicConfigs(settings).map(config => `--config ${config}`),
  ].join(' ');
}

export function createCreationStep(state: ChangeState<'creation'>, topic: Topic): RunbookStep {
  const settings = state.change.proposedValue;
  const describeCommand = createCommandBlock(buildDescribeTopicCommand(topic.name));
  return {
    title: buildText`Create \`${topic.name}\` with ${formatCount(settings.partitions, 'partition')}`,
    changes: [state],
    reducesHeadroom: false,
    checkBefore: [
      buildParagraph`Expect that the topic does not exist. If it does, a client may have created it with the cluster's defaults: stop, and import it.`,
      describeCommand,
    ],
    action: [
      buildParagraph`A setting that the command omits takes the cluster's default.`,
      createCommandBlock(buildCreateTopicCommand(topic.name, settings)),
    ],
    checkAfter: [
      buildParagraph`Expect ${formatCount(settings.partitions, 'partition')}, each with a leader.`,
      describeCommand,
    ],
    rollback: [
      buildParagraph`Delete the topic before any producer uses it. Deleting it later destroys its data.`,
    ],
  };
}
