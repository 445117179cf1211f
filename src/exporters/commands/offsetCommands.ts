import {groupByKey} from '../../domain/groupByKey';
import type {KafkaPlatform, SkipTarget} from '../../domain/schemas';
import {BOOTSTRAP_OPTION} from './kafkaCommands';
import {buildRpkCommand} from './rpkCommands';
import {quoteShellArgument} from './shellQuoting';

/** The commands of one tool that read and write committed offsets through a file. */
export type OffsetTool = {
  /** Between the topic, the partition and the offset of a line. */
  separator: string;
  fileExtension: string;
  mimeType: string;
  /** Prints the committed offsets of at least `targets`, in the format of the file. */
  buildExport(kafkaGroupId: string, targets: readonly SkipTarget[]): string;
  buildApply(kafkaGroupId: string, fileName: string): string;
};

function buildResetCommand(kafkaGroupId: string): string {
  return `kafka-consumer-groups.sh ${BOOTSTRAP_OPTION} --group ${quoteShellArgument(kafkaGroupId)} --reset-offsets`;
}

function buildScopeOptions(targets: readonly SkipTarget[]): string {
  return Array.from(
    groupByKey(targets, ({topicName}) => topicName),
    ([topicName, topicTargets]) =>
      `--topic ${quoteShellArgument(topicName)}:${topicTargets.map(({partition}) => partition).join(',')}`,
  ).join(' ');
}

const KAFKA_OFFSET_TOOL: OffsetTool = {
  separator: ',',
  fileExtension: 'csv',
  mimeType: 'text/csv',
  buildExport: (kafkaGroupId, targets) =>
    `${buildResetCommand(kafkaGroupId)} ${buildScopeOptions(targets)} --to-current --dry-run --export`,
  buildApply: (kafkaGroupId, fileName) =>
    `${buildResetCommand(kafkaGroupId)} --from-file ${fileName} --execute`,
};

const RPK_OFFSET_TOOL: OffsetTool = {
  separator: ' ',
  fileExtension: 'txt',
  mimeType: 'text/plain',
  buildExport: kafkaGroupId =>
    `${buildRpkCommand('group describe', kafkaGroupId, '--print-commits')} | awk '$3 ~ /^[0-9]+$/ {print $1, $2, $3}'`,
  buildApply: (kafkaGroupId, fileName) =>
    buildRpkCommand('group seek', kafkaGroupId, `--to-file ${fileName}`),
};

export function getOffsetTool(platform: KafkaPlatform): OffsetTool {
  return platform === 'redpanda' ? RPK_OFFSET_TOOL : KAFKA_OFFSET_TOOL;
}

/** Keeps the lines of standard input whose partition is in `targetFileName`. */
export function buildPartitionFilter({separator}: OffsetTool, targetFileName: string): string {
  return `awk -F '${separator}' 'NR == FNR {listed[$1, $2]; next} ($1, $2) in listed' ${targetFileName} -`;
}

/** Prints the lines of `targetFileName` whose offset is above the one in `backupFileName`. */
export function buildForwardFilter(
  {separator}: OffsetTool,
  backupFileName: string,
  targetFileName: string,
): string {
  return `awk -F '${separator}' 'NR == FNR {old[$1, $2] = $3; next} ($1, $2) in old && $3 + 0 > old[$1, $2] + 0' ${backupFileName} ${targetFileName}`;
}
