import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Decision} from '../../../domain/schemas';
import {describeShellSetup} from '../../../exporters/runbook/shellSetup';
import {isPermanentStep, listStepSections} from '../../../exporters/runbook/stepSections';
import type {RunbookBlock, RunbookStep} from '../../../exporters/runbook/types';
import {formatNumber} from '../../../presentation/formatting';
import {PLATFORM_LABELS} from '../../../presentation/platformText';
import {usePagedItems} from '../../../records/usePagedItems';
import {useWorkspaceTask} from '../../../store/hooks';
import {Icon} from '../../../ui/controls/Icon';
import {ProgressBar} from '../../../ui/controls/progress';
import {CaptionText, Text} from '../../../ui/controls/Text';
import {Banner} from '../../../ui/layout/Banner';
import {CardList} from '../../../ui/layout/Card';
import {Column} from '../../../ui/layout/flex';
import {ListRow} from '../../../ui/layout/ListRow';
import {Section} from '../../../ui/layout/Section';
import {SPACING} from '../../../ui/theme';
import {createStepsTask} from './createStepsTask';
import type {DecisionStepList} from './createStepsTask';
import {RichTextView, RunbookBlockView} from './RunbookBlockView';

const INITIAL_STEP_COUNT = 5;

/** Only a reassignment with many batches has more. */
const INITIAL_BLOCK_COUNT = 40;

function BlockList({blocks}: {blocks: readonly RunbookBlock[]}): ReactNode {
  const {visibleItems, showMoreRow} = usePagedItems(blocks, INITIAL_BLOCK_COUNT);
  return (
    <>
      {visibleItems.map((block, index) => (
        <RunbookBlockView key={index} block={block} />
      ))}
      {showMoreRow}
    </>
  );
}

function StepCard({step, caption}: {step: RunbookStep; caption: string}): ReactNode {
  const isPermanent = isPermanentStep(step);
  return (
    <CardList>
      <Column style={styles.section}>
        <CaptionText>{caption}</CaptionText>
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
          <BlockList blocks={blocks} />
        </Column>
      ))}
    </CardList>
  );
}

function ShellSetupCard({platform}: Pick<DecisionStepList, 'platform'>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <CardList>
      <ListRow
        icon={SquareTerminal}
        title="Set up the shell"
        description={`Commands for ${PLATFORM_LABELS[platform]}`}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column style={styles.section}>
          <RunbookBlockView block={describeShellSetup(platform)} />
        </Column>
      )}
    </CardList>
  );
}

/** The runbook's steps for the changes of one accepted decision. */
export function DecisionSteps({decision}: {decision: Decision}): ReactNode {
  const task = useWorkspaceTask(useMemo(() => createStepsTask(decision), [decision]));
  switch (task.status) {
    case 'running':
      return (
        task.progress > 0 && <ProgressBar label="Planning the steps" fraction={task.progress} />
      );
    case 'failed':
      return (
        <Banner
          tone="critical"
          title="Could not read the steps"
          action={{label: 'Retry', onPress: task.retryTask}}
        />
      );
    case 'done':
      return <StepList {...task.value} />;
  }
}

function StepList({steps, platform}: DecisionStepList): ReactNode {
  const {visibleItems, showMoreRow} = usePagedItems(steps, INITIAL_STEP_COUNT);
  if (steps.length === 0) {
    return null;
  }
  return (
    <Section title="Steps">
      <Column gap="md">
        <ShellSetupCard platform={platform} />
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
