import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useMemo, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import type {UseFormReturn} from 'react-hook-form';
import {
  applyDraftedText,
  createProposedFields,
  isOwnerMissing,
} from '../../../domain/decisions/decisionRules';
import type {DraftedText} from '../../../domain/decisions/decisionRules';
import type {EntityLink} from '../../../domain/decisions/entities';
import type {Decision, Disposition} from '../../../domain/schemas';
import {saveDecision} from '../../../store/commands/decisions';
import {useWorkspaceStore} from '../../../store/hooks';
import type {WorkspaceQueries} from '../../../store/types';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {useDiscardConfirmation} from '../../../ui/hooks/useDiscardConfirmation';
import {useConfirmation} from '../../../ui/overlays/ConfirmationProvider';
import {showSuccessToast} from '../../../ui/overlays/toast';
import {decisionFormSchema, previewDecision} from './decisionPreview';
import type {DecisionFormValues, DecisionPreview} from './decisionPreview';
import {buildSaveConfirmation} from './saveConfirmation';

const TEXT_FIELDS = [
  {name: 'title', basisName: 'titleBasis'},
  {name: 'rationale', basisName: 'rationaleBasis'},
] as const;

const NO_ENTITY: EntityLink = {entityType: null, entityId: null};

export type DecisionFormOptions = {
  /** The open decision to edit. Omit it to create one. */
  storedDecision?: Decision;
  /** The entity that prefills a new decision. */
  initialLink?: EntityLink;
  /** The text of a new decision that is not about a record's proposals. */
  initialText?: DraftedText;
  /** The decision whose changes a new decision decides again. */
  supersededId?: string;
  queries: WorkspaceQueries;
};

type DecisionFormState = {
  form: UseFormReturn<DecisionFormValues>;
  preview: DecisionPreview;
  linkEntity: (link: EntityLink) => void;
  setDisposition: (disposition: Disposition) => void;
  /** `disposition` replaces the form's for this save only, so that Cancel leaves the form as it was. */
  submitForm: (disposition?: Disposition) => void;
  isSaving: boolean;
  /** Leaves without asking about unsaved input. */
  leaveScreen: () => void;
};

/** What the user confirmed. A save whose `summary` differs by then asks again. */
type SaveRequest = {disposition?: Disposition; summary: string; redraftsTitle: boolean};

function createInitialValues({
  storedDecision,
  initialLink = NO_ENTITY,
  initialText,
  supersededId,
  queries,
}: DecisionFormOptions): DecisionFormValues {
  const fields = storedDecision ?? {
    ...createProposedFields(initialLink, queries),
    ...(initialText && {...initialText, titleBasis: [], rationaleBasis: []}),
  };
  const supersededIds = supersededId === undefined ? [] : [supersededId];
  const {draft} = previewDecision({storedDecision, link: fields, supersededIds}, queries);
  return {...applyDraftedText(fields, draft), supersededIds};
}

/** Keeps each drafted text equal to the draft, and records the changes at which the user edits one. */
function useDraftedText(
  form: UseFormReturn<DecisionFormValues>,
  {draft, entries}: DecisionPreview,
): void {
  useEffect(() => {
    for (const {name, basisName} of TEXT_FIELDS) {
      if (draft && form.getValues(basisName) === null && form.getValues(name) !== draft[name]) {
        form.resetField(name, {defaultValue: draft[name]});
      }
    }
  }, [form, draft]);

  useEffect(() => {
    const {unsubscribe} = form.watch((_values, {name, type}) => {
      const field = TEXT_FIELDS.find(textField => textField.name === name);
      if (field && type === 'change') {
        form.setValue(
          field.basisName,
          entries.map(({change}) => change),
        );
      }
    });
    return unsubscribe;
  }, [form, entries]);
}

export function useDecisionForm(options: DecisionFormOptions): DecisionFormState {
  const {storedDecision, queries} = options;
  const store = useWorkspaceStore();
  const requestConfirmation = useConfirmation();
  const [defaultValues] = useState(() => createInitialValues(options));
  const form = useForm<DecisionFormValues>({
    resolver: zodResolver(decisionFormSchema),
    mode: 'onChange',
    defaultValues,
  });
  const leaveScreen = useDiscardConfirmation(form.formState.isDirty);
  const [entityType, entityId, supersededIds] = useWatch({
    control: form.control,
    name: ['entityType', 'entityId', 'supersededIds'],
  });
  const preview = useMemo(
    () => previewDecision({storedDecision, link: {entityType, entityId}, supersededIds}, queries),
    [storedDecision, entityType, entityId, supersededIds, queries],
  );
  useDraftedText(form, preview);

  function summarizeSave(disposition: Disposition): string {
    return JSON.stringify([disposition, supersededIds, preview.entries]);
  }

  const {runAction, isPending} = useAsyncAction(
    'Could not save the decision',
    (request: SaveRequest) =>
      // Reads the form again, so that Retry includes the edits made after a failure.
      form.handleSubmit(async values => {
        const disposition = request.disposition ?? values.disposition;
        if (summarizeSave(disposition) !== request.summary) {
          submitForm(request.disposition);
          return;
        }
        const fields = {
          ...values,
          disposition,
          titleBasis: request.redraftsTitle ? null : values.titleBasis,
        };
        await saveDecision(store, {recordId: storedDecision?.id, fields, supersededIds});
        showSuccessToast('Decision saved');
        leaveScreen();
      })(),
  );

  function setDisposition(disposition: Disposition): void {
    form.setValue('disposition', disposition, {shouldDirty: true});
    form.trigger('owner');
  }

  function confirmAndSave(formValues: DecisionFormValues, disposition?: Disposition): void {
    const values = {...formValues, disposition: disposition ?? formValues.disposition};
    if (isOwnerMissing(values)) {
      setDisposition(values.disposition);
      form.setFocus('owner');
      return;
    }
    const request = {disposition, summary: summarizeSave(values.disposition), redraftsTitle: false};
    const confirmation = buildSaveConfirmation(values, preview);
    if (confirmation === null) {
      runAction(request);
      return;
    }
    requestConfirmation({
      ...confirmation,
      actions: confirmation.actions.map(({redraftsTitle, ...action}) => ({
        ...action,
        onPress: () => runAction({...request, redraftsTitle}),
      })),
    });
  }

  function submitForm(disposition?: Disposition): void {
    form.handleSubmit(values => confirmAndSave(values, disposition))();
  }

  /** Also replaces the owner, unless the user has edited it, and clears the drafted text. */
  function linkEntity(link: EntityLink): void {
    if (link.entityId === entityId) {
      return;
    }
    if (form.getValues('owner') === createProposedFields({entityType, entityId}, queries).owner) {
      form.setValue('owner', createProposedFields(link, queries).owner, {shouldValidate: true});
    }
    TEXT_FIELDS.filter(({basisName}) => form.getValues(basisName) === null).forEach(({name}) =>
      form.setValue(name, ''),
    );
    form.setValue('entityType', link.entityType, {shouldDirty: true});
    form.setValue('entityId', link.entityId, {shouldDirty: true});
    form.setValue('supersededIds', []);
  }

  return {form, preview, linkEntity, setDisposition, submitForm, isSaving: isPending, leaveScreen};
}
