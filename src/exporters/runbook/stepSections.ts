import {isPermanentChange} from '../../domain/decisions/entityChanges';
import type {RunbookBlock, RunbookFile, RunbookStep} from './types';

export type StepSection = {label: string; blocks: readonly RunbookBlock[]};

export function isPermanentStep({changes}: RunbookStep): boolean {
  return changes.some(({change}) => isPermanentChange(change));
}

/** A permanent effect precedes the commands, so that the operator reads it in time. */
export function listStepSections(step: RunbookStep): StepSection[] {
  const procedure = [
    {label: 'Check before', blocks: step.checkBefore},
    {label: 'Change', blocks: step.action},
    {label: 'Check after', blocks: step.checkAfter},
  ];
  const sections = isPermanentStep(step)
    ? [{label: 'Cannot be undone', blocks: step.rollback}, ...procedure]
    : [...procedure, {label: 'To undo', blocks: step.rollback}];
  return sections.filter(({blocks}) => blocks.length > 0);
}

export function listStepFiles(step: RunbookStep): RunbookFile[] {
  return listStepSections(step)
    .flatMap(({blocks}) => blocks)
    .flatMap(block => (block.kind === 'file' ? [block.file] : []));
}
