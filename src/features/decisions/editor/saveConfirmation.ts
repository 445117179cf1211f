import type {DecisionScope} from '../../../domain/decisions/decisionScope';
import {isTitleOutdated, listTextDifferences} from '../../../domain/decisions/textDifferences';
import {describeChange, describeTextDifference} from '../../../presentation/decisions/changeText';
import type {ButtonVariant} from '../../../ui/controls/Button';
import {FINAL_ACTIONS} from '../useFinalConfirmation';
import type {DecisionFormValues, DecisionPreview} from './decisionPreview';

export type SaveConfirmation = {
  title: string;
  message: string;
  actions: {label: string; variant: ButtonVariant; redraftsTitle: boolean}[];
};

function describeSupersession({decision, changes}: DecisionScope['conflicts'][number]): string {
  return `It supersedes “${decision.title}” (${decision.disposition}) for good: ${changes.map(describeChange).join(', ')}.`;
}

/** Returns the question to ask before `values` are saved, or null when the save can be reversed. */
export function buildSaveConfirmation(
  values: DecisionFormValues,
  {entries, conflicts, draft}: DecisionPreview,
): SaveConfirmation | null {
  const {disposition, supersededIds} = values;
  const supersessions = conflicts
    .filter(({decision}) => supersededIds.includes(decision.id))
    .map(describeSupersession);
  if (disposition !== 'accepted' && disposition !== 'rejected') {
    return supersessions.length === 0
      ? null
      : {
          title: 'Decide again?',
          message: supersessions.join('\n\n'),
          actions: [{label: 'Supersede and save', variant: 'primary', redraftsTitle: false}],
        };
  }

  const {label, variant, message} = FINAL_ACTIONS[disposition];
  const texts = {...values, entries};
  const differences = disposition === 'accepted' ? listTextDifferences(texts) : [];
  const offersNewTitle = differences.length > 0 && draft !== null && isTitleOutdated(texts);
  const paragraphs = [
    differences.length > 0 &&
      ['Changed since the text was written:', ...differences.map(describeTextDifference)].join(
        '\n',
      ),
    offersNewTitle && `New title: “${draft.title}”`,
    ...supersessions,
    message,
  ];
  return {
    title: `${label} this decision?`,
    message: paragraphs.filter(Boolean).join('\n\n'),
    actions: offersNewTitle
      ? [
          {label: 'Accept with the new title', variant, redraftsTitle: true},
          {label: 'Accept with my title', variant: 'secondary', redraftsTitle: false},
        ]
      : [{label, variant, redraftsTitle: false}],
  };
}
