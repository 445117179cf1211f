import {getChangeState, isRunnable, listDecisionStates} from '../../domain/decisions/changeStatus';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import {findCurrentProposal} from '../../domain/decisions/entityChanges';
import {isTitleOutdated} from '../../domain/decisions/textDifferences';
import type {Decision} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {describeChange, describeExclusion} from '../../presentation/decisions/changeText';
import {DISCLAIMER} from '../../presentation/disclaimer';
import {formatCount} from '../../presentation/formatting';
import type {ExportSource} from '../exportSource';
import {describeUnreadableRecords, formatUtcTime} from '../exportText';
import {buildText} from './blocks';
import {listSteps, STEP_ORDER_TEXT} from './listSteps';
import {formatMarkdownBlock, formatMarkdownText} from './markdown';
import {createLiftStep} from './producerStep';
import {describeShellSetup} from './shellSetup';
import {isPermanentStep, listStepSections} from './stepSections';
import type {StepSection} from './stepSections';
import type {RunbookStep} from './types';

/** A title that was written for other values is not quoted, so that a step states one value. */
function describeDecision(decision: Decision): string {
  return isTitleOutdated(decision) ? 'this change' : `"${decision.title}"`;
}

function formatApprovals(states: readonly ChangeState[]): string {
  return Array.from(new Set(states.flatMap(({decision}) => decision ?? [])))
    .map(decision => {
      const timeText =
        decision.decidedAt === null ? '' : ` on ${formatUtcTime(decision.decidedAt)}`;
      const text = buildText`${decision.owner}, who accepted ${describeDecision(decision)}${timeText}`;
      return `- **Owner:** ${formatMarkdownText(text)}`;
    })
    .join('\n');
}

function formatSection({label, blocks}: StepSection): string {
  const separator = blocks[0]?.kind === 'paragraph' ? ' ' : '\n\n';
  return `**${label}.**${separator}${blocks.map(formatMarkdownBlock).join('\n\n')}`;
}

function formatStep(step: RunbookStep, index: number): string {
  return [
    `## Step ${index + 1}: ${formatMarkdownText(step.title)}`,
    formatApprovals(step.changes),
    ...listStepSections(step).map(formatSection),
  ].join('\n\n');
}

function listOverviewBlocks(steps: readonly RunbookStep[], {platform}: ExportSource): string[] {
  if (steps.length === 0) {
    return ['There is nothing to run: no accepted change is waiting to be applied.'];
  }
  const titles = steps.map(
    (step, index) =>
      `${index + 1}. ${formatMarkdownText(step.title)}${isPermanentStep(step) ? ' (cannot be undone)' : ''}`,
  );
  return [
    '## Overview',
    titles.join('\n'),
    `Run the steps in this order, and stop when a check gives another result. ${STEP_ORDER_TEXT}`,
    formatMarkdownBlock(describeShellSetup(platform)),
  ];
}

function listFollowUpBlocks(
  steps: readonly RunbookStep[],
  {data, platform}: ExportSource,
): string[] {
  const items = steps.flatMap((step, index) =>
    step.isTemporary ? [buildText`Undo step ${index + 1}: ${step.title}.`] : [],
  );
  const liftSections = data.decisions
    .flatMap(decision => createLiftStep(decision, platform) ?? [])
    .map(({title, blocks}) =>
      [
        `### ${formatMarkdownText(title)}`,
        ...blocks.map(formatMarkdownBlock),
        'Then mark it as lifted on its decision in the app.',
      ].join('\n\n'),
    )
    .sort(compareCodeUnits);
  if (items.length + liftSections.length === 0) {
    return [];
  }
  return [
    '## When the lag has drained',
    'Producers stay limited until you act. Check `LAG` afterwards: it grows again if the consumers cannot keep up with the full rate.',
    ...(items.length > 0 ? [formatMarkdownBlock({kind: 'list', items})] : []),
    ...liftSections,
  ];
}

/** Returns the accepted changes that cannot run, or whose edited proposal awaits a decision. */
function listOmittedAcceptances({data, lookup}: ExportSource): string[] {
  function awaitsDecision({change, status}: ChangeState): boolean {
    const proposal = status === 'outdated' ? findCurrentProposal(change, lookup) : undefined;
    return proposal !== undefined && !isRunnable(getChangeState(proposal, lookup));
  }

  return data.decisions
    .filter(({disposition}) => disposition === 'accepted')
    .flatMap(decision => listDecisionStates(decision, lookup))
    .filter(state => state.status === 'excluded' || awaitsDecision(state))
    .map(state => {
      const subject = buildText`\`${state.change.entityName}\`. ${describeChange(state.change)}.`;
      const reason = describeExclusion(state);
      return reason === null
        ? buildText`Changed since approval: ${subject}`
        : buildText`Accepted but excluded: ${subject} ${reason}.`;
    })
    .map(text => `- ${formatMarkdownText(text)}`)
    .sort(compareCodeUnits);
}

function listOmissionBlocks(source: ExportSource): string[] {
  const items = listOmittedAcceptances(source);
  const unacceptedCount = source.changes.filter(
    ({decision}) => decision?.disposition !== 'accepted',
  ).length;
  if (unacceptedCount > 0) {
    items.push(`- Not accepted: ${formatCount(unacceptedCount, 'proposed change')}.`);
  }
  return items.length === 0 ? [] : ['## Not in this runbook', items.join('\n')];
}

export function renderRunbook(source: ExportSource): string {
  const steps = listSteps(source.changes, source);
  const {data, exportedAt, unreadableRecordCount} = source;
  const blocks = [
    `# Runbook: ${formatMarkdownText(buildText`${data.workspace.name}`)}`,
    `Exported ${formatUtcTime(exportedAt)}.`,
    `> ${DISCLAIMER}`,
    ...(unreadableRecordCount > 0
      ? [`**${describeUnreadableRecords(unreadableRecordCount)}**`]
      : []),
    ...listOverviewBlocks(steps, source),
    ...steps.map(formatStep),
    ...listFollowUpBlocks(steps, source),
    ...listOmissionBlocks(source),
  ];
  return `${blocks.join('\n\n')}\n`;
}
