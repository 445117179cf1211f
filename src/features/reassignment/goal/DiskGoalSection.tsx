import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {MAX_BALANCE_POINTS} from '../../../domain/schemas';
import type {ReassignmentGoal} from '../../../domain/schemas';
import {formatPercent} from '../../../presentation/formatting';
import type {ControlScale} from '../../../ui/controls/controlScale';
import {SegmentedControl} from '../../../ui/controls/SegmentedControl';
import {StepperRow} from '../../../ui/controls/StepperRow';
import {MutedText} from '../../../ui/controls/Text';
import {Column} from '../../../ui/layout/flex';
import {CardSection} from '../../../ui/layout/Section';
import {SPACING} from '../../../ui/theme';

type DiskGoalSectionProps = {
  goal: ReassignmentGoal;
  diskLimit: number;
  onChange: (fields: Partial<ReassignmentGoal>) => void;
};

const DISK_GOAL_OPTIONS = [
  {value: 'balance', label: 'Balance'},
  {value: 'relieve', label: 'Relieve'},
  {value: 'none', label: 'Leave'},
] as const;

const BALANCE_SCALE: ControlScale = {
  minimum: 1,
  maximum: MAX_BALANCE_POINTS,
  buttonStep: 1,
  sliderStep: 1,
  sliderMaximum: MAX_BALANCE_POINTS,
};

function describeDiskGoal({diskGoal, addedBrokers}: ReassignmentGoal, diskLimit: number): string {
  if (diskGoal === 'balance') {
    return 'Evens out the disks, and fills new and empty brokers.';
  }
  const newBrokerText = addedBrokers.length > 0 ? ' New brokers may stay empty.' : '';
  return diskGoal === 'relieve'
    ? `Copies the least that brings every disk down to ${formatPercent(diskLimit)}, which leaves no room to grow.${newBrokerText}`
    : `Copies only what the other goals need.${newBrokerText}`;
}

export function DiskGoalSection({goal, diskLimit, onChange}: DiskGoalSectionProps): ReactNode {
  return (
    <CardSection title="Disks">
      <Column gap="sm" style={styles.choice}>
        <SegmentedControl
          label="Disks"
          options={DISK_GOAL_OPTIONS}
          value={goal.diskGoal}
          onChange={diskGoal => onChange({diskGoal})}
        />
        <MutedText>{describeDiskGoal(goal, diskLimit)}</MutedText>
      </Column>
      {goal.diskGoal === 'balance' && (
        <StepperRow
          label="Tolerance"
          caption="± percentage points of a disk"
          kind="integer"
          value={goal.balancePoints}
          scale={BALANCE_SCALE}
          hasSlider={false}
          onChange={balancePoints => onChange({balancePoints})}
        />
      )}
    </CardSection>
  );
}

const styles = StyleSheet.create({
  choice: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
