import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Decision} from '../../../domain/schemas';
import {listDecisionSteps, SHELL_SETUP_BLOCK} from '../../../exporters/runbook/listSteps';
import {isPermanentStep, listStepSections} from '../../../exporters/runbook/stepSections';
import type {RunbookStep} from '../../../exporters/runbook/types';
import {formatNumber} from '../../../presentation/formatting';
import {usePagedItems} from '../../../records/usePagedItems';
import type {WorkspaceQueries} from '../../../store/types';
import {Text} from '../../../ui/controls/Text';
import {Card, CardList} from '../../../ui/layout/Card';
import {Column} from '../../../ui/layout/flex';
import {Section} from '../../../ui/layout/Section';
import {SPACING} from '../../../ui/theme';
import {RichTextView, RunbookBlockView} from './RunbookBlockView';

const INITIAL_STEP_COUNT = 5;

function StepCard({step, caption}: {step: RunbookStep; caption: string}): ReactNode {
  const isPermanent = isPermanentStep(step);
  return (
    <CardList>
      <Column style={styles.section}>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        <RichTextView role="heading" variant="bodyStrong" text={step.title} />
      </Column>
      {listStepSections(step).map(({label, blocks}) => (
        <Column key={label} gap="sm" style={styles.section}>
          <Text
            variant="secondaryStrong"
            color={isPermanent && blocks === step.rollback ? 'high' : 'muted'}
          >
            {label}
          </Text>
          {blocks.map((block, index) => (
            <RunbookBlockView key={index} block={block} />
          ))}
        </Column>
      ))}
    </CardList>
  );
}

/** The runbook's steps for the changes of one accepted decision. */
export function DecisionSteps({
  decision,
  queries,
}: {
  decision: Decision;
  queries: WorkspaceQueries;
}): ReactNode {
  const steps = useMemo(
    () => listDecisionSteps(decision, {data: queries.getResidentData(), lookup: queries}),
    [decision, queries],
  );
  const {visibleItems, showMoreRow} = usePagedItems(steps, INITIAL_STEP_COUNT);
  if (steps.length === 0) {
    return null;
  }
  return (
    <Section title="Steps">
      <Column gap="md">
        <Card isPadded>
          <RunbookBlockView block={SHELL_SETUP_BLOCK} />
        </Card>
        {visibleItems.map((step, index) => (
          <StepCard
            key={index}
            step={step}
            caption={`Step ${index + 1} of ${formatNumber(steps.length)}`}
          />
        ))}
        {showMoreRow}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
