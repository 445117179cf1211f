import type {ImportKind, KafkaPlatform} from '../schemas';
import type {WorkspaceData} from './workspaceData';

type PlatformEvidence = Pick<WorkspaceData, 'topics' | 'imports'>;

/** A hosted service's metrics identify it, whichever tools are used against it. */
const HOSTED_PLATFORM_PREFIXES: readonly (readonly [ImportKind, KafkaPlatform])[] = [
  ['confluent', 'confluentCloud'],
  ['cloudwatch', 'msk'],
];

/** Returns the platform that the imported formats indicate, and Apache Kafka if none does. */
export function inferPlatform({topics, imports}: PlatformEvidence): KafkaPlatform {
  function hasImport(kindPrefix: string): boolean {
    return imports.some(({kind}) => kind.toLowerCase().startsWith(kindPrefix));
  }

  const hostedPlatform = HOSTED_PLATFORM_PREFIXES.find(([prefix]) => hasImport(prefix))?.[1];
  if (hostedPlatform !== undefined) {
    return hostedPlatform;
  }
  if (topics.some(topic => topic.topicResource?.operator === 'strimzi')) {
    return 'strimzi';
  }
  return hasImport('rpk') ? 'redpanda' : 'kafka';
}

/** Returns the platform that commands are written for: the user's choice, else the inferred one. */
export function resolvePlatform(
  data: PlatformEvidence & Pick<WorkspaceData, 'clusters'>,
): KafkaPlatform {
  return data.clusters[0]?.platform ?? inferPlatform(data);
}
