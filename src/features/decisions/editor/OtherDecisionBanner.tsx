import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import {findConflictingDecision} from '../../../domain/decisions/decisionCoverage';
import type {DecisionLookup} from '../../../domain/decisions/decisionCoverage';
import type {Change, Decision} from '../../../domain/schemas';
import {Banner} from '../../../ui/layout/Banner';

type OtherDecisionBannerProps = {
  /** Undefined for a decision that is not saved yet. */
  decision: Decision | undefined;
  changes: readonly Change[];
  lookup: DecisionLookup;
};

/** Warns when another decision determines the disposition of one of `changes` in the exports. */
export function OtherDecisionBanner({
  decision,
  changes,
  lookup,
}: OtherDecisionBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const otherDecision = findConflictingDecision(changes, decision?.disposition, lookup);
  if (!otherDecision) {
    return null;
  }

  const summary = `“${otherDecision.title}” is ${otherDecision.disposition}.`;
  return (
    <Banner
      tone="medium"
      title={decision ? 'Superseded by another decision' : 'A decision already exists'}
      message={
        decision
          ? `${summary} Exports follow it.`
          : `${summary} Once saved, this one supersedes it.`
      }
      action={{
        label: 'Open',
        accessibilityLabel: 'Open the other decision',
        // A double tap must not push two screens.
        onPress: () =>
          navigation.isFocused() && navigation.push('DecisionEditor', {recordId: otherDecision.id}),
      }}
    />
  );
}
