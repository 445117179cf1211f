import type {TopicOperator, TopicResource} from '../../domain/schemas';
import type {NewTopic} from './adminTool';
import {quoteShellArgument, wrapInSingleQuotes} from './shellQuoting';

/** One value of a topic. */
export type TopicSetting =
  | {kind: 'partitions' | 'replicationFactor'; value: number}
  | {kind: 'config'; configName: string; value: number};

type OperatorDetails = {
  label: string;
  /** The resource type for kubectl. */
  resourceType: string;
  /** The keys under `spec`. */
  fieldNames: Record<TopicSetting['kind'], string>;
};

export const OPERATOR_DETAILS: Record<TopicOperator, OperatorDetails> = {
  strimzi: {
    label: 'Strimzi',
    resourceType: 'kafkatopic',
    fieldNames: {partitions: 'partitions', replicationFactor: 'replicas', config: 'config'},
  },
  confluent: {
    label: 'Confluent for Kubernetes',
    resourceType: 'kafkatopics.platform.confluent.io',
    fieldNames: {partitions: 'partitionCount', replicationFactor: 'replicas', config: 'configs'},
  },
  koperator: {
    label: 'Koperator',
    resourceType: 'kafkatopics.kafka.banzaicloud.io',
    fieldNames: {
      partitions: 'partitions',
      replicationFactor: 'replicationFactor',
      config: 'config',
    },
  },
  aiven: {
    label: 'The Aiven operator',
    resourceType: 'kafkatopics.aiven.io',
    fieldNames: {partitions: 'partitions', replicationFactor: 'replication', config: 'config'},
  },
};

/** Confluent for Kubernetes reads `partitionCount` and `replicas` only when it creates the topic. */
export function canApplySetting({operator}: TopicResource, {kind}: TopicSetting): boolean {
  return operator !== 'confluent' || kind === 'config';
}

/** Aiven has typed keys with underscores. Confluent and Koperator accept only strings. */
function buildConfig(operator: TopicOperator, configName: string, value: number): object {
  return operator === 'aiven'
    ? {[configName.replace(/\./g, '_')]: value}
    : {[configName]: operator === 'strimzi' ? value : String(value)};
}

/** Returns the part of a KafkaTopic manifest that holds `setting`. */
export function buildManifestPatch(operator: TopicOperator, setting: TopicSetting): object {
  const value =
    setting.kind === 'config'
      ? buildConfig(operator, setting.configName, setting.value)
      : setting.value;
  return {spec: {[OPERATOR_DETAILS[operator].fieldNames[setting.kind]]: value}};
}

/** Without `resource`, the shell refuses the command until its name and namespace are set. */
function buildResourceArguments(resource: TopicResource | null): string {
  if (resource === null) {
    return 'kafkatopic "${RESOURCE:?}" -n "${NAMESPACE:?}"';
  }
  const {operator, name, namespace} = resource;
  // kubectl would parse a separate name that starts with "-" as an option.
  const target = `${OPERATOR_DETAILS[operator].resourceType}${name.startsWith('-') ? '/' : ' '}${quoteShellArgument(name)}`;
  return namespace ? `${target} -n ${quoteShellArgument(namespace)}` : target;
}

export const LIST_RESOURCES_COMMAND = 'kubectl get kafkatopics --all-namespaces';

export function buildGetResourceCommand(resource: TopicResource): string {
  return `kubectl get ${buildResourceArguments(resource)} -o yaml`;
}

/** A merge patch leaves `spec.config` intact; applying a partial manifest would reset it. */
export function buildPatchResourceCommand(
  resource: TopicResource | null,
  setting: TopicSetting,
): string {
  const patch = JSON.stringify(buildManifestPatch(resource?.operator ?? 'strimzi', setting));
  return `kubectl patch ${buildResourceArguments(resource)} --type merge -p ${wrapInSingleQuotes(patch)}`;
}

export function buildPauseReconciliationCommand(resource: TopicResource | null): string {
  return `kubectl annotate ${buildResourceArguments(resource)} --overwrite strimzi.io/pause-reconciliation=true`;
}

export function buildResumeReconciliationCommand(resource: TopicResource | null): string {
  return `kubectl annotate ${buildResourceArguments(resource)} strimzi.io/pause-reconciliation-`;
}

/** A resource name allows fewer characters than a topic name, which `spec.topicName` keeps exact. */
export function buildStrimziManifest({
  name,
  partitions,
  replicationFactor,
  configs,
}: NewTopic): object {
  const resourceName =
    name
      .toLowerCase()
      .match(/[a-z0-9]+/g)
      ?.join('-') ?? 'topic';
  return {
    apiVersion: 'kafka.strimzi.io/v1',
    kind: 'KafkaTopic',
    metadata: {name: resourceName, labels: {'strimzi.io/cluster': 'CLUSTER_NAME'}},
    spec: {
      topicName: name,
      partitions,
      ...(replicationFactor !== null && {replicas: replicationFactor}),
      config: configs,
    },
  };
}
