import type {PlannedChange} from '../../domain/decisions/changePlan';

/** `title` is inline Markdown. Every other string is one Markdown block. */
export type RunbookStep = {
  title: string;
  /** The accepted changes that the step applies. */
  changes: readonly PlannedChange[];
  /** True when the step adds load or removes capacity, so that it runs after all others. */
  reducesHeadroom: boolean;
  /** True when the operator must revert the step once the lag has drained. */
  isTemporary?: boolean;
  checkBefore: string[];
  action: string[];
  checkAfter: string[];
  isReversible: boolean;
  /** How to revert a reversible step; otherwise, the permanent effects. */
  rollback: string[];
};
