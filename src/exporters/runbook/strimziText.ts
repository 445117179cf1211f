import {buildGetResourceCommand} from '../commands/kafkaCommands';
import type {StrimziResource} from '../commands/kafkaCommands';
import {buildParagraph, buildText, createCommandBlock} from './blocks';
import type {RichText, RunbookBlock} from './types';

/** `BOOTSTRAP` does not select the cluster that kubectl changes, so the operator must check it. */
function describeKubectlTarget({namespace}: StrimziResource): RichText {
  const contextCheck = buildText`Check that \`kubectl config current-context\` names the target cluster.`;
  return namespace
    ? contextCheck
    : buildText`${contextCheck} The namespace is unknown: add \`-n\` to each \`kubectl\` command unless it is your current one.`;
}

/** Returns the checks that a patch of `resource` takes effect. There are none without a resource. */
export function listResourceChecks(resource: StrimziResource | null): RunbookBlock[] {
  return resource === null
    ? []
    : [
        buildParagraph`${describeKubectlTarget(resource)} The KafkaTopic must be ready. A patch does nothing while it has the annotation \`strimzi.io/managed: "false"\` or \`strimzi.io/pause-reconciliation: "true"\`.`,
        createCommandBlock(buildGetResourceCommand(resource)),
      ];
}

export function describeResourcePatch(specPath: string): RunbookBlock {
  return buildParagraph`Strimzi manages this topic. If its manifest is deployed from Git, set \`${specPath}\` there instead.`;
}
