import {dump} from 'js-yaml';
import {isInternalTopic} from '../../domain/capacity/capacity';
import {getManagingResource} from '../../domain/schemas';
import type {KafkaPlatform, Topic, TopicOperator, TopicResource} from '../../domain/schemas';
import {
  buildGetResourceCommand,
  buildManifestPatch,
  buildPatchResourceCommand,
  canApplySetting,
  LIST_RESOURCES_COMMAND,
  OPERATOR_DETAILS,
} from '../commands/kubectlCommands';
import type {TopicSetting} from '../commands/kubectlCommands';
import {buildParagraph, buildText, createCommandBlock} from './blocks';
import type {RichText, RunbookBlock} from './types';

/** True on Strimzi for a topic whose KafkaTopic, if it has one, was not imported. */
export function hasUnknownResource(topic: Topic, platform: KafkaPlatform): boolean {
  return platform === 'strimzi' && topic.topicResource === null && !isInternalTopic(topic.name);
}

/** `BOOTSTRAP` does not select the cluster that kubectl changes, so the operator must check it. */
export function describeKubectlTarget(resources: readonly TopicResource[]): RichText {
  const contextCheck = buildText`Check that \`kubectl config current-context\` names the target cluster.`;
  return resources.every(({namespace}) => namespace)
    ? contextCheck
    : buildText`${contextCheck} The namespace is unknown: add \`-n\` to each \`kubectl\` command unless it is your current one.`;
}

/** Returns the checks that a change to the topic's KafkaTopic takes effect, if it may have one. */
export function listResourceChecks(topic: Topic, platform: KafkaPlatform): RunbookBlock[] {
  const resource = getManagingResource(topic);
  if (hasUnknownResource(topic, platform)) {
    return [
      buildParagraph`${describeKubectlTarget([])} The workspace has no KafkaTopic for this topic, so look for one.`,
      createCommandBlock(LIST_RESOURCES_COMMAND),
    ];
  }
  if (resource === null) {
    return [];
  }
  const annotationNote =
    resource.operator === 'strimzi'
      ? buildText` A patch does nothing while it has the annotation \`strimzi.io/managed: "false"\` or \`strimzi.io/pause-reconciliation: "true"\`.`
      : '';
  return [
    buildParagraph`${describeKubectlTarget([resource])} The KafkaTopic must be ready.${annotationNote}`,
    createCommandBlock(buildGetResourceCommand(resource)),
  ];
}

function createManifestListing(operator: TopicOperator, setting: TopicSetting): RunbookBlock {
  return {
    kind: 'listing',
    language: 'yaml',
    text: dump(buildManifestPatch(operator, setting)).trimEnd(),
  };
}

/** Returns the manifest lines that set `setting`, and for Strimzi the equivalent patch. */
export function listManifestBlocks(resource: TopicResource, setting: TopicSetting): RunbookBlock[] {
  const {operator, name} = resource;
  const manifestBlocks = [
    buildParagraph`${OPERATOR_DETAILS[operator].label} manages the KafkaTopic \`${name}\`. Commit these lines to its manifest, and keep all others.`,
    createManifestListing(operator, setting),
  ];
  return operator === 'strimzi'
    ? [
        ...manifestBlocks,
        buildParagraph`If the manifest is not deployed from Git, patch it instead.`,
        createCommandBlock(buildPatchResourceCommand(resource, setting)),
      ]
    : manifestBlocks;
}

/** Changes `setting` through the topic's operator, or with `toolBlocks` if no operator can. */
export function listSettingBlocks(
  topic: Topic,
  platform: KafkaPlatform,
  setting: TopicSetting,
  toolBlocks: RunbookBlock[],
): RunbookBlock[] {
  const resource = getManagingResource(topic);
  if (resource !== null) {
    const manifestBlocks = listManifestBlocks(resource, setting);
    return canApplySetting(resource, setting)
      ? manifestBlocks
      : [
          buildParagraph`${OPERATOR_DETAILS[resource.operator].label} cannot make this change to an existing topic. Change the topic directly, then bring its manifest in line.`,
          ...toolBlocks,
          ...manifestBlocks,
        ];
  }
  if (!hasUnknownResource(topic, platform)) {
    return toolBlocks;
  }
  return [
    buildParagraph`If a KafkaTopic manages the topic, commit these lines to its manifest, or set \`RESOURCE\` and \`NAMESPACE\` and patch it.`,
    createManifestListing('strimzi', setting),
    createCommandBlock(buildPatchResourceCommand(null, setting)),
    buildParagraph`Only if none does, change the topic directly.`,
    ...toolBlocks,
  ];
}
