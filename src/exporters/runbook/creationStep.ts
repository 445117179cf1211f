import {dump} from 'js-yaml';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import {UNLIMITED_RETENTION} from '../../domain/schemas';
import type {KafkaPlatform, Topic, TopicSettings} from '../../domain/schemas';
import {MS_PER_HOUR} from '../../domain/traffic/timeZone';
import {formatCount} from '../../presentation/formatting';
import {getAdminTool} from '../commands/adminTool';
import type {NewTopic} from '../commands/adminTool';
import {buildStrimziManifest} from '../commands/kubectlCommands';
import {buildParagraph, buildText, createCommandBlock} from './blocks';
import type {RunbookBlock, RunbookSource, RunbookStep} from './types';

/** Returns each setting that is not left to the cluster's default. */
function collectTopicConfigs({
  retentionHours,
  retentionBytes,
  cleanupPolicy,
  minInSyncReplicas,
}: TopicSettings): NewTopic['configs'] {
  const retentionMs =
    retentionHours === null || retentionHours === UNLIMITED_RETENTION
      ? retentionHours
      : Math.round(retentionHours * MS_PER_HOUR);
  const entries = Object.entries({
    'retention.ms': retentionMs,
    'retention.bytes': retentionBytes && Math.round(retentionBytes),
    'cleanup.policy': cleanupPolicy,
    'min.insync.replicas': minInSyncReplicas,
  });
  return Object.fromEntries(
    entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]])),
  );
}

function listCreationBlocks(topic: NewTopic, platform: KafkaPlatform): RunbookBlock[] {
  return platform === 'strimzi'
    ? [
        buildParagraph`Commit this manifest, or create it with \`kubectl create -f\`, in the Kafka cluster's namespace. Replace \`CLUSTER_NAME\`, and check that no KafkaTopic has its \`metadata.name\`. Before Strimzi 0.49, the version is \`v1beta2\`.`,
        {
          kind: 'listing',
          language: 'yaml',
          text: dump(buildStrimziManifest(topic), {lineWidth: -1}).trimEnd(),
        },
      ]
    : [
        buildParagraph`A setting that the command omits takes the cluster's default.`,
        createCommandBlock(getAdminTool(platform).buildCreateTopic(topic)),
      ];
}

export function createCreationStep(
  state: ChangeState<'creation'>,
  topic: Topic,
  {platform}: RunbookSource,
): RunbookStep {
  const settings = state.change.proposedValue;
  const describeCommand = createCommandBlock(getAdminTool(platform).buildDescribeTopic(topic.name));
  const newTopic = {
    name: topic.name,
    partitions: settings.partitions,
    // Confluent Cloud sets the factor itself.
    replicationFactor: platform === 'confluentCloud' ? null : settings.replicationFactor,
    configs: collectTopicConfigs(settings),
  };
  return {
    title: buildText`Create \`${topic.name}\` with ${formatCount(settings.partitions, 'partition')}`,
    changes: [state],
    reducesHeadroom: false,
    checkBefore: [
      buildParagraph`Expect that the topic does not exist. If it does, a client may have created it with the cluster's defaults: stop, and import it.`,
      describeCommand,
    ],
    action: listCreationBlocks(newTopic, platform),
    checkAfter: [
      buildParagraph`Expect ${formatCount(settings.partitions, 'partition')}, each with a leader.`,
      describeCommand,
    ],
    rollback: [
      buildParagraph`Delete the topic before any producer uses it. Deleting it later destroys its data.`,
    ],
  };
}
