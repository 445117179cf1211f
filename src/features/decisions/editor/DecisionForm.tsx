import type {ReactNode} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {isFinalDisposition} from '../../../domain/decisions/decisionStatus';
import {listEntityChanges} from '../../../domain/decisions/entityChanges';
import type {Disposition} from '../../../domain/schemas';
import {formatDate} from '../../../presentation/dateFormatting';
import {useServices} from '../../../services/ServicesContext';
import {Button} from '../../../ui/controls/Button';
import {FormTextField} from '../../../ui/forms/FormTextField';
import {ButtonRow} from '../../../ui/layout/ButtonRow';
import {Header} from '../../../ui/layout/Header';
import {Screen, ScrollContent} from '../../../ui/layout/Screen';
import {DispositionField} from '../DispositionField';
import {ChangesSection} from './ChangesSection';
import {DeleteDecisionButton} from './DeleteDecisionButton';
import {EntityField} from './EntityField';
import {LinkedEvidence} from './LinkedEvidence';
import {OtherDecisionBanner} from './OtherDecisionBanner';
import {useDecisionForm} from './useDecisionForm';
import type {DecisionFormOptions} from './useDecisionForm';

export function DecisionForm(options: DecisionFormOptions): ReactNode {
  const {decision, queries} = options;
  const {clock} = useServices();
  const {form, linkEntity, setDisposition, submitForm, isSaving, leaveScreen} =
    useDecisionForm(options);
  const [entityId, disposition] = useWatch({
    control: form.control,
    name: ['entityId', 'disposition'],
  });
  const finding = entityId === null ? undefined : queries.getFinding(entityId);
  const changes = finding ? listEntityChanges(finding.entityType, finding.id, queries) : [];
  const decidedDateHint = isFinalDisposition(disposition)
    ? `Final once saved. Decided date: ${formatDate(clock.getCurrentTime(), clock.getCurrentTime())}.`
    : 'Accepting or rejecting sets the decided date.';

  function submitDisposition(finalDisposition: Disposition): void {
    setDisposition(finalDisposition);
    submitForm();
  }

  const footer =
    decision && !form.formState.isDirty ? (
      <ButtonRow>
        <Button label="Reject" variant="secondary" onPress={() => submitDisposition('rejected')} />
        <Button label="Accept" onPress={() => submitDisposition('accepted')} />
      </ButtonRow>
    ) : (
      <Button label="Save" isLoading={isSaving} onPress={submitForm} />
    );
  const header = (
    <Header title={decision ? 'Decision' : 'New decision'} overline={queries.getWorkspace().name}>
      {decision && <DeleteDecisionButton decision={decision} onDeleted={leaveScreen} />}
    </Header>
  );

  return (
    <Screen header={header} footer={footer}>
      <FormProvider {...form}>
        <ScrollContent>
          <FormTextField
            name="title"
            label="Title"
            placeholder="What is being decided"
            multiline
            isShort
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
          <EntityField entityId={entityId} queries={queries} onChange={linkEntity} />
          {finding && (
            <ChangesSection
              title="Proposed changes"
              changes={changes}
              finding={finding}
              queries={queries}
              showsEffects
            />
          )}
          <FormTextField
            name="rationale"
            label="Rationale"
            placeholder="Why, with the numbers"
            multiline
          />
          {finding && <LinkedEvidence key={finding.id} entityId={finding.id} />}
          <OtherDecisionBanner decision={decision} changes={changes} lookup={queries} />
          <DispositionField value={disposition} hint={decidedDateHint} onChange={setDisposition} />
          <FormTextField name="owner" label="Owner" kind="verbatim" placeholder="Team or person" />
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
