import type {ChangeState} from '../../domain/decisions/changeStatus';
import type {DecisionLookup} from '../../domain/decisions/decisionLookup';
import type {AcceptedPlans} from '../../domain/reassignment/acceptedPlans';
import type {ChangeField, KafkaPlatform} from '../../domain/schemas';
import type {ResidentData} from '../../domain/workspace/workspaceData';

/** `text` is plain text. Each renderer escapes it. */
export type TextSpan = {text: string; isCode: boolean};

export type RichText = readonly TextSpan[];

/** A file that a command reads. The packet contains it beside the runbook, so its name is unique. */
export type RunbookFile = {fileName: string; mimeType: string; content: string};

export type RunbookBlock =
  | {kind: 'paragraph'; text: RichText}
  | {kind: 'list'; items: readonly RichText[]}
  | {kind: 'commands'; commands: readonly string[]}
  /** Text to adapt or to paste into a file, such as the lines of a manifest. */
  | {kind: 'listing'; language: string; text: string}
  | {kind: 'file'; file: RunbookFile};

/** Rendered by the Markdown runbook and by the screen of an accepted decision. */
export type RunbookStep = {
  title: RichText;
  /** The accepted changes that the step applies. It cannot be undone if one is permanent. */
  changes: readonly ChangeState[];
  /** True when the step adds load or removes capacity, so that it runs after all others. */
  reducesHeadroom: boolean;
  /** True when the operator must revert the step once the lag has drained. */
  isTemporary?: boolean;
  /** True when the step runs a reassignment plan, which lists only the partitions that exist now. */
  runsPlan?: boolean;
  checkBefore: RunbookBlock[];
  action: RunbookBlock[];
  checkAfter: RunbookBlock[];
  /** How to revert a reversible step; otherwise, the permanent effects. */
  rollback: RunbookBlock[];
};

export type StepBlocks = Pick<RunbookStep, 'checkBefore' | 'action' | 'checkAfter' | 'rollback'>;

export type RunbookSource = {
  data: ResidentData;
  lookup: DecisionLookup;
  platform: KafkaPlatform;
  plans: AcceptedPlans;
};

/** Returns the steps of the accepted changes of one field. `states` is not empty. */
export type StepBuilder<Field extends ChangeField> = (
  states: readonly ChangeState<Field>[],
  source: RunbookSource,
) => RunbookStep[];
