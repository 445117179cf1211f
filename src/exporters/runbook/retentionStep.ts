import {mayDeleteData} from '../../domain/decisions/changeDirection';
import type {RetentionChange} from '../../domain/decisions/changeDirection';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import {UNLIMITED_RETENTION} from '../../domain/schemas';
import type {Topic} from '../../domain/schemas';
import {getChangeText} from '../../presentation/decisions/changeText';
import {getAdminTool} from '../commands/adminTool';
import {buildParagraph, buildText, createCommandBlock} from './blocks';
import {listResourceChecks, listSettingBlocks} from './resourceBlocks';
import type {RunbookBlock, RunbookSource, RunbookStep} from './types';

type RetentionField = RetentionChange['field'];

/** `unitCount` is the number of the config's units in one unit of the field. */
const RETENTION_CONFIGS: Record<RetentionField, {configName: string; unitCount: number}> = {
  retentionHours: {configName: 'retention.ms', unitCount: 3_600_000},
  retentionBytes: {configName: 'retention.bytes', unitCount: 1},
};

function formatConfigValue(field: RetentionField, value: number): number {
  return value === UNLIMITED_RETENTION
    ? value
    : Math.min(Math.round(value * RETENTION_CONFIGS[field].unitCount), Number.MAX_SAFE_INTEGER);
}

/** The plan ages unread messages by their lag, so the operator must check the real timestamps. */
function listUnreadDataChecks(topic: Topic, {platform}: RunbookSource): RunbookBlock[] {
  const tool = getAdminTool(platform);
  return [
    buildParagraph`Find the \`CURRENT-OFFSET\` of each partition with lag, in every group that reads the topic. The plan may not know them all.`,
    createCommandBlock(tool.describeAllGroupsCommand),
    buildParagraph`Set \`PARTITION\` and \`OFFSET\` to print the timestamp of that oldest unread message. Stop unless it stays well within the new limit.`,
    createCommandBlock(tool.buildPrintTimestamp(topic.name)),
  ];
}

export function createRetentionStep(
  state: ChangeState<RetentionField>,
  topic: Topic,
  source: RunbookSource,
): RunbookStep {
  const {field, currentValue, proposedValue} = state.change;
  const {configName} = RETENTION_CONFIGS[field];
  const {label, formatValue} = getChangeText(field);
  const {platform} = source;
  const tool = getAdminTool(platform);
  const deletesData = mayDeleteData(state.change);
  const configValue = formatConfigValue(field, proposedValue);
  const describeCommand = createCommandBlock(tool.buildDescribeTopicConfig(topic.name));
  const fromText = currentValue === null ? '' : ` from ${formatValue(currentValue)}`;

  return {
    title: buildText`Change the ${label.toLowerCase()} of \`${topic.name}\`${fromText} to ${formatValue(proposedValue)}`,
    changes: [state],
    reducesHeadroom: deletesData,
    checkBefore: [
      currentValue === null
        ? buildParagraph`Note \`${configName}\`, which the plan does not know.`
        : buildParagraph`Expect \`${configName}=${formatConfigValue(field, currentValue)}\`. On a topic that keeps more than the new value, the change deletes data.`,
      describeCommand,
      ...listResourceChecks(topic, platform),
      ...(deletesData
        ? listUnreadDataChecks(topic, source)
        : [
            buildParagraph`Check that every broker has free disk for the data that the topic will keep.`,
          ]),
    ],
    action: listSettingBlocks(topic, platform, {kind: 'config', configName, value: configValue}, [
      buildParagraph`It takes effect without a restart.`,
      createCommandBlock(tool.buildSetTopicConfig(topic.name, configName, configValue)),
    ]),
    checkAfter: [buildParagraph`Expect \`${configName}=${configValue}\`.`, describeCommand],
    rollback: [
      deletesData
        ? buildParagraph`Brokers delete the data beyond the new limit within minutes, read or not. Raising the limit again does not restore it.`
        : buildParagraph`Set \`${configName}\` to its earlier value, once no group needs the older data: that deletes it.`,
    ],
  };
}
