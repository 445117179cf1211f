import type {KafkaPlatform} from '../../domain/schemas';
import {PLATFORM_LABELS} from '../../presentation/platformText';
import {buildParagraph} from './blocks';
import type {RunbookBlock} from './types';

/** Names the platform, which may have been inferred, and says how its tool reaches the cluster. */
export function describeShellSetup(platform: KafkaPlatform): RunbookBlock {
  const platformText = `The commands are for ${PLATFORM_LABELS[platform]}; the cluster settings choose another platform.`;
  return platform === 'redpanda'
    ? buildParagraph`${platformText} Check that \`rpk cluster info\` shows the target cluster.`
    : buildParagraph`${platformText} Put Kafka's \`bin\` directory on \`PATH\` and set \`BOOTSTRAP\` to a broker's \`host:port\`. On a secured cluster, add \`--command-config\` with your client properties file to each Kafka command. Before Kafka 4.2, that option is \`--admin.config\` for a leader election and \`--consumer.config\` for the console consumer.`;
}
