import type {ImportKind} from '../../domain/schemas';
import {COLLECTION_SCRIPT_FORMATS} from '../cluster/collectionScripts';
import {BROKER_API_VERSIONS_FORMAT} from './brokerList/brokerApiVersions';
import {CLUSTER_ENDPOINTS_FORMAT, RPK_CLUSTER_INFO_FORMAT} from './brokerList/brokerTable';
import {GROUPS_DESCRIBE_FORMAT} from './groupsDescribe/groupsDescribe';
import {KAFKA_CONFIGS_FORMAT} from './kafkaConfigs/kafkaConfigs';
import {KAFKA_EXPORTER_FORMAT} from './kafkaExporter/kafkaExporter';
import {KAFKA_TOPIC_RESOURCE_FORMAT} from './kafkaTopicResource/kafkaTopicResource';
import {KCAT_METADATA_FORMAT} from './kcatMetadata/kcatMetadata';
import {KUBECTL_TABLE_FORMAT} from './kubectlTable/kubectlTable';
import {KAFKA_LOG_DIRS_FORMAT} from './logDirs/kafkaLogDirs';
import {RPK_LOG_DIRS_FORMAT} from './logDirs/rpkLogDirs';
import {CLOUDWATCH_FORMAT} from './metrics/cloudWatch';
import {CONFLUENT_METRICS_FORMAT} from './metrics/confluentCloud';
import {DATADOG_FORMAT} from './metrics/datadog';
import {GRAFANA_FORMAT} from './metrics/grafana';
import {PROMETHEUS_FORMAT} from './metrics/prometheus';
import {PLANNING_JSON_FORMAT} from './planningJson/planningJson';
import {REPLICA_ASSIGNMENT_FORMAT} from './replicaAssignment/replicaAssignment';
import {RPK_GROUP_DESCRIBE_FORMAT} from './rpk/rpkGroupDescribe';
import {RPK_TOPIC_DESCRIBE_FORMAT} from './rpk/rpkTopicDescribe';
import {RPK_TOPIC_LIST_FORMAT} from './rpk/rpkTopicList';
import {SPREADSHEET_FORMATS} from './spreadsheet/parseSpreadsheet';
import {TOPICS_DESCRIBE_FORMAT} from './topicsDescribe/topicsDescribe';
import type {ImportFormat} from './types';

/** Where two formats describe one topic, the later entry wins: observed state after desired. */
export const IMPORT_FORMATS: readonly ImportFormat[] = [
  ...SPREADSHEET_FORMATS,
  PLANNING_JSON_FORMAT,
  REPLICA_ASSIGNMENT_FORMAT,
  RPK_CLUSTER_INFO_FORMAT,
  RPK_LOG_DIRS_FORMAT,
  CLUSTER_ENDPOINTS_FORMAT,
  BROKER_API_VERSIONS_FORMAT,
  KAFKA_LOG_DIRS_FORMAT,
  KUBECTL_TABLE_FORMAT,
  CONFLUENT_METRICS_FORMAT,
  DATADOG_FORMAT,
  CLOUDWATCH_FORMAT,
  PROMETHEUS_FORMAT,
  GRAFANA_FORMAT,
  KAFKA_TOPIC_RESOURCE_FORMAT,
  KAFKA_CONFIGS_FORMAT,
  KCAT_METADATA_FORMAT,
  RPK_TOPIC_LIST_FORMAT,
  RPK_TOPIC_DESCRIBE_FORMAT,
  TOPICS_DESCRIBE_FORMAT,
  KAFKA_EXPORTER_FORMAT,
  RPK_GROUP_DESCRIBE_FORMAT,
  GROUPS_DESCRIBE_FORMAT,
  ...COLLECTION_SCRIPT_FORMATS,
];

export const LINE_SYNTAXES = IMPORT_FORMATS.flatMap(format => format.lines ?? []);
export const JSON_SYNTAXES = IMPORT_FORMATS.flatMap(format => format.json ?? []);

export function getFormatLabel(kind: ImportKind): string {
  return IMPORT_FORMATS.find(format => format.kind === kind)?.label ?? kind;
}
