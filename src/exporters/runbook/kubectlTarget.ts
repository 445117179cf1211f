import type {StrimziResource} from '../commands/kafkaCommands';

/** `BOOTSTRAP` does not select the cluster that kubectl changes, so the operator must check it. */
export function describeKubectlTarget({namespace}: StrimziResource): string {
  const contextCheck = 'Check that `kubectl config current-context` names the target cluster.';
  return namespace
    ? contextCheck
    : `${contextCheck} The namespace is unknown: add \`-n\` to each \`kubectl\` command unless it is your current one.`;
}
