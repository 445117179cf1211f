import {useEffect, useRef} from 'react';
import type {ReactNode} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import type {ScrollViewInstance} from 'react-native';
import {isFinalDisposition} from '../../../domain/decisions/decisionStatus';
import type {Decision} from '../../../domain/schemas';
import {formatDate} from '../../../presentation/dateFormatting';
import {useServices} from '../../../services/ServicesContext';
import {Button} from '../../../ui/controls/Button';
import {FormTextField} from '../../../ui/forms/FormTextField';
import {waitForPaint} from '../../../ui/hooks/waitForPaint';
import {ButtonRow} from '../../../ui/layout/ButtonRow';
import {Header} from '../../../ui/layout/Header';
import {Screen, ScrollContent} from '../../../ui/layout/Screen';
import {DispositionField} from '../DispositionField';
import {ChangesSection} from './ChangesSection';
import {DeleteDecisionButton} from './DeleteDecisionButton';
import {EntityField} from './EntityField';
import {LinkedEvidence} from './LinkedEvidence';
import {Dependencies} from './RelatedChanges';
import {SupersedeField} from './SupersedeField';
import {useDecisionForm} from './useDecisionForm';
import type {DecisionFormOptions} from './useDecisionForm';

export function DecisionForm(options: DecisionFormOptions): ReactNode {
  const {storedDecision, queries} = options;
  const now = useServices().clock.getCurrentTime();
  const {form, preview, linkEntity, setDisposition, submitForm, isSaving, leaveScreen} =
    useDecisionForm(options);
  const [entityId, disposition, supersededIds] = useWatch({
    control: form.control,
    name: ['entityId', 'disposition', 'supersededIds'],
  });
  const decision: Decision = {
    id: '',
    workspaceId: queries.getWorkspace().id,
    entityName: null,
    createdAt: now.toISOString(),
    decidedAt: null,
    ...storedDecision,
    ...form.getValues(),
    entries: preview.entries,
  };
  const decidedDateHint = isFinalDisposition(disposition)
    ? `Final once saved. Decided date: ${formatDate(now, now)}.`
    : 'Accepting or rejecting sets the decided date.';

  // Owner is the last field, so its error would otherwise appear behind the footer.
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const {errors, isDirty, submitCount} = form.formState;
  const hasOwnerError = errors.owner !== undefined;
  useEffect(() => {
    if (hasOwnerError) {
      waitForPaint().then(() => scrollViewRef.current?.scrollToEnd({animated: false}));
    }
  }, [hasOwnerError, submitCount]);

  const footer =
    storedDecision && !isDirty ? (
      <ButtonRow>
        <Button
          label="Reject"
          variant="secondary"
          isDisabled={isSaving}
          onPress={() => submitForm('rejected')}
        />
        <Button label="Accept" isDisabled={isSaving} onPress={() => submitForm('accepted')} />
      </ButtonRow>
    ) : (
      <Button label="Save" isLoading={isSaving} onPress={() => submitForm()} />
    );
  const header = (
    <Header
      title={storedDecision ? 'Decision' : 'New decision'}
      overline={queries.getWorkspace().name}
    >
      {storedDecision && <DeleteDecisionButton decision={storedDecision} onDeleted={leaveScreen} />}
    </Header>
  );

  return (
    <Screen header={header} footer={footer}>
      <FormProvider {...form}>
        <ScrollContent ref={scrollViewRef}>
          <FormTextField
            name="title"
            label="Title"
            placeholder="What is being decided"
            multiline
            isShort
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
          <EntityField decision={decision} queries={queries} onChange={linkEntity} />
          <SupersedeField
            conflicts={preview.conflicts}
            entityId={entityId}
            supersededIds={supersededIds}
            onChange={ids => form.setValue('supersededIds', ids, {shouldDirty: true})}
          />
          {entityId !== null && (
            <ChangesSection title="Proposed changes" decision={decision} queries={queries} />
          )}
          <Dependencies decision={decision} lookup={queries} />
          <FormTextField
            name="rationale"
            label="Rationale"
            placeholder="Why, with the numbers"
            multiline
          />
          {entityId !== null && queries.getFinding(entityId) && (
            <LinkedEvidence key={entityId} entityId={entityId} />
          )}
          <DispositionField value={disposition} hint={decidedDateHint} onChange={setDisposition} />
          <FormTextField name="owner" label="Owner" kind="verbatim" placeholder="Team or person" />
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
