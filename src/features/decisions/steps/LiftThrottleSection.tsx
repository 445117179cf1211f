import type {ReactNode} from 'react';
import type {Decision} from '../../../domain/schemas';
import {createLiftStep} from '../../../exporters/runbook/producerStep';
import {showUndoToast} from '../../../records/undoToast';
import {saveLiftedThrottle} from '../../../store/commands/decisions';
import {useWorkspaceStore} from '../../../store/hooks';
import {usePlatform} from '../../../store/usePlatform';
import {Button} from '../../../ui/controls/Button';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {Card} from '../../../ui/layout/Card';
import {Section} from '../../../ui/layout/Section';
import {RichTextView, RunbookBlockView} from './RunbookBlockView';

/** Shown from the import that finds a throttle applied until the user marks it as lifted. */
export function LiftThrottleSection({decision}: {decision: Decision}): ReactNode {
  const store = useWorkspaceStore();
  const {runAction, isPending} = useAsyncAction('Could not save', async () => {
    showUndoToast(await saveLiftedThrottle(store, decision.id), 'Marked as lifted');
  });
  const platform = usePlatform();
  const step = platform && createLiftStep(decision, platform);
  if (step === null) {
    return null;
  }
  return (
    <Section title="When the lag has drained">
      <Card isPadded>
        <RichTextView role="heading" variant="bodyStrong" text={step.title} />
        {step.blocks.map((block, index) => (
          <RunbookBlockView key={index} block={block} />
        ))}
        <Button label="Mark as lifted" isLoading={isPending} onPress={runAction} />
      </Card>
    </Section>
  );
}
