import {isRunnableChange} from '../../domain/decisions/changePlan';
import type {PlannedChange} from '../../domain/decisions/changePlan';
import {getDecisionStatus} from '../../domain/decisions/decisionStatus';
import {compareCodeUnits} from '../../domain/text';
import {describeChange, describeExclusion} from '../../presentation/decisions/changeText';
import {DISCLAIMER} from '../../presentation/disclaimer';
import {formatCount} from '../../presentation/formatting';
import type {ExportSource} from '../exportSource';
import {describeUnreadableRecords, formatUtcTime} from '../exportText';
import {listSteps, STEP_ORDER_TEXT} from './listSteps';
import {escapeMarkdown, formatCodeSpan} from './markdown';
import type {RunbookStep} from './types';

function formatApprovals(changes: readonly PlannedChange[]): string {
  const decisions = changes.map(change => change.decision).filter(decision => decision !== null);
  return Array.from(new Set(decisions))
    .map(({owner, title, decidedAt}) => {
      const timeText = decidedAt === null ? '' : ` on ${formatUtcTime(decidedAt)}`;
      return `- **Owner:** ${escapeMarkdown(owner)}, who accepted "${escapeMarkdown(title)}"${timeText}`;
    })
    .join('\n');
}

function formatSection(label: string, blocks: string[]): string {
  return `**${label}.** ${blocks.join('\n\n')}`;
}

/** A permanent effect precedes the commands, so that the operator reads it in time. */
function formatStep(step: RunbookStep, index: number): string {
  const procedure = [
    formatSection('Check before', step.checkBefore),
    formatSection('Change', step.action),
    formatSection('Check after', step.checkAfter),
  ];
  const sections = step.isReversible
    ? [...procedure, formatSection('To undo', step.rollback)]
    : [formatSection('Cannot be undone', step.rollback), ...procedure];
  const heading = `## Step ${index + 1}: ${step.title}`;
  return [heading, formatApprovals(step.changes), ...sections].join('\n\n');
}

function listOverviewBlocks(steps: RunbookStep[]): string[] {
  if (steps.length === 0) {
    return ['There is nothing to run: no accepted change is waiting to be applied.'];
  }
  const titles = steps.map(
    (step, index) => `${index + 1}. ${step.title}${step.isReversible ? '' : ' (cannot be undone)'}`,
  );
  return [
    '## Overview',
    titles.join('\n'),
    `Run the steps in this order, and stop when a check gives another result. ${STEP_ORDER_TEXT}`,
    "Put Kafka's `bin` directory on `PATH` and set `BOOTSTRAP` to a broker's `host:port`. " +
      'On a secured cluster, add `--command-config` with your client properties file to each Kafka command.',
  ];
}

function listFollowUpBlocks(steps: RunbookStep[]): string[] {
  const items = steps.flatMap((step, index) =>
    step.isTemporary ? [`- Undo step ${index + 1}: ${step.title}.`] : [],
  );
  return items.length === 0
    ? []
    : [
        '## When the lag has drained',
        'Producers stay limited until you act. Check `LAG` afterwards: it grows again if the consumers cannot keep up with the full rate.',
        items.join('\n'),
      ];
}

function listOmissionBlocks({changes, data, lookup}: ExportSource): string[] {
  const omittedChanges = changes.filter(change => !isRunnableChange(change));
  const blockedItems = omittedChanges
    .filter(change => change.disposition === 'accepted')
    .map(
      change =>
        `- Accepted but excluded: ${formatCodeSpan(change.entityName)}. ${describeChange(change)}. ${describeExclusion(change)}.`,
    );
  const outdatedItems = data.decisions
    .filter(decision => decision.disposition === 'accepted')
    .filter(decision => getDecisionStatus(decision, lookup) === 'changedSinceApproval')
    .map(({title}) => `- Changed since approval: "${escapeMarkdown(title)}".`)
    .sort(compareCodeUnits);
  const items = blockedItems.concat(outdatedItems);
  const unacceptedCount = omittedChanges.length - blockedItems.length;
  if (unacceptedCount > 0) {
    items.push(`- Not accepted: ${formatCount(unacceptedCount, 'proposed change')}.`);
  }
  return items.length === 0 ? [] : ['## Not in this runbook', items.join('\n')];
}

export function renderRunbook(source: ExportSource): string {
  const {data, exportedAt, unreadableRecordCount} = source;
  const steps = listSteps(source);
  const blocks = [
    `# Runbook: ${escapeMarkdown(data.workspace.name)}`,
    `Exported ${formatUtcTime(exportedAt)}.`,
    `> ${DISCLAIMER}`,
    ...(unreadableRecordCount > 0
      ? [`**${describeUnreadableRecords(unreadableRecordCount)}**`]
      : []),
    ...listOverviewBlocks(steps),
    ...steps.map(formatStep),
    ...listFollowUpBlocks(steps),
    ...listOmissionBlocks(source),
  ];
  return `${blocks.join('\n\n')}\n`;
}
