import {getManagingResource, getStrimziResource} from '../../../domain/schemas';
import type {KafkaPlatform, Topic} from '../../../domain/schemas';
import {
  buildPauseReconciliationCommand,
  buildResumeReconciliationCommand,
} from '../../commands/kubectlCommands';
import {buildParagraph, buildText, createCommandBlock} from '../blocks';
import {describeKubectlTarget, hasUnknownResource, listManifestBlocks} from '../resourceBlocks';
import type {StepBlocks} from '../types';

/** A topic that a manual reassignment changes. `replicationFactor` is set if that changes too. */
export type MovedTopic = {topic: Topic; replicationFactor: number | undefined};

/**
 * Adds what the operators of `movedTopics` need around a manual reassignment. Strimzi removes the
 * throttled-replica lists of a topic that it reconciles, and every manifest must get its new factor.
 */
export function addOperatorBlocks(
  blocks: StepBlocks,
  movedTopics: readonly MovedTopic[],
  platform: KafkaPlatform,
): StepBlocks {
  const manifestBlocks = movedTopics.flatMap(({topic, replicationFactor}) => {
    const resource = getManagingResource(topic);
    return resource && replicationFactor !== undefined
      ? listManifestBlocks(resource, {kind: 'replicationFactor', value: replicationFactor})
      : [];
  });
  const resources = movedTopics.flatMap(({topic}) => getStrimziResource(topic) ?? []);
  const hasUnknown = movedTopics.some(({topic}) => hasUnknownResource(topic, platform));
  const pausedResources = hasUnknown ? [...resources, null] : resources;
  if (pausedResources.length === 0) {
    return {...blocks, action: [...blocks.action, ...manifestBlocks]};
  }

  const changesFactor = movedTopics.some(({replicationFactor}) => replicationFactor !== undefined);
  const cruiseControlText = changesFactor
    ? buildText`From Strimzi 0.41 it changes a replication factor when you set \`spec.replicas\`, and a \`KafkaRebalance\` makes other moves.`
    : buildText`Create a \`KafkaRebalance\`, and annotate it with \`strimzi.io/rebalance=approve\`.`;
  const unknownText = hasUnknown
    ? buildText` The workspace has no KafkaTopic for some of the topics: for each that has one, set \`RESOURCE\` and \`NAMESPACE\` and run the last command.`
    : '';
  const factorText =
    hasUnknown && changesFactor ? buildText`, once each \`spec.replicas\` is the new factor` : '';
  return {
    ...blocks,
    checkBefore: [
      buildParagraph`Where Cruise Control runs, use it instead of a manual reassignment. It chooses its own moves. ${cruiseControlText}`,
      ...blocks.checkBefore,
      buildParagraph`${describeKubectlTarget(resources)}`,
    ],
    action: [
      buildParagraph`Pause reconciliation, or Strimzi removes the throttle within two minutes.${unknownText}`,
      createCommandBlock(...pausedResources.map(buildPauseReconciliationCommand)),
      ...blocks.action,
      ...manifestBlocks,
      buildParagraph`Resume reconciliation${factorText}.`,
      createCommandBlock(...pausedResources.map(buildResumeReconciliationCommand)),
    ],
    rollback: [
      buildParagraph`Pause reconciliation as above, and resume it at the end${changesFactor ? buildText`, once \`spec.replicas\` is restored` : ''}.`,
      ...blocks.rollback,
    ],
  };
}
