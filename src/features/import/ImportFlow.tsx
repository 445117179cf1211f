import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {REBALANCING_NOTE} from '../../importers/plan/snapshotNotes';
import {showUndoToast} from '../../records/undoToast';
import type {ReceivedFile} from '../../services/types';
import {OutdatedPreviewError} from '../../store/errors';
import {Button} from '../../ui/controls/Button';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {useDiscardConfirmation} from '../../ui/hooks/useDiscardConfirmation';
import {useStableCallback} from '../../ui/hooks/useStableCallback';
import {waitForPaint} from '../../ui/hooks/waitForPaint';
import {Header} from '../../ui/layout/Header';
import {hideToast, showErrorToast} from '../../ui/overlays/toast';
import {ImportGuide, LagCommandGuide} from './guide/ImportGuide';
import {findRebalancingWarning, isCompleteGroupOutput} from './importRequest';
import type {ImportRequest} from './importRequest';
import type {ImportTarget} from './ImportTarget';
import {describeFailedRows, formatAcceptedCounts} from './importText';
import {PreviewStep} from './preview/PreviewStep';
import {ReadingStep} from './ReadingStep';
import {RefusalStep} from './RefusalStep';
import {RestoreStep} from './RestoreStep';
import {SourceStep} from './SourceStep';
import {useImportReader} from './useImportReader';
import type {ImportSource, SourceOrigin} from './useImportReader';

const CHANGE_SOURCE_LABELS: Record<SourceOrigin, string> = {
  file: 'Change file',
  field: 'Edit text',
  clipboard: 'Start over',
};

type ImportFlowProps = {overline: string; target: ImportTarget; receivedFile?: ReceivedFile};

/** The steps from choosing a source to saving it, for an open or a new workspace. */
export function ImportFlow({overline, target, receivedFile}: ImportFlowProps): ReactNode {
  const navigation = useAppNavigation();
  const isNewIncident = target.isIncident && target.isNewWorkspace;

  const {state, readFile, readClipboard, readText, remapColumns, cancelRemap, resetReader} =
    useImportReader(target, confirmAndSave);
  // A parsed source is planned again when its destination changes.
  const parseAgain = useStableCallback(() => remapColumns());
  useEffect(() => {
    parseAgain();
  }, [target.isNewWorkspace, parseAgain]);
  const readReceivedFile = useStableCallback(readFile);
  useEffect(() => {
    if (receivedFile) {
      readReceivedFile(receivedFile);
    }
  }, [receivedFile, readReceivedFile]);

  const [pastedText, setPastedText] = useState('');
  const leaveScreen = useDiscardConfirmation(
    pastedText !== '',
    'The text that you pasted has not been imported.',
  );

  const [outdatedSaveCount, setOutdatedSaveCount] = useState(0);

  async function saveRequest({parsed, options, plan, basis}: ImportRequest): Promise<void> {
    await waitForPaint();
    const {commit, openRecords} = await target.saveImport(parsed, options, basis);
    leaveScreen(openRecords);
    // A toast would cover the name of the group that Recovery selects.
    if (!isNewIncident) {
      const message =
        describeFailedRows(plan) ?? (findRebalancingWarning(plan) && REBALANCING_NOTE);
      showUndoToast(commit, `Imported ${formatAcceptedCounts(plan)}`, message);
    }
  }

  function refreshOutdatedPreview(error: unknown): void {
    if (!(error instanceof OutdatedPreviewError)) {
      throw error;
    }
    setOutdatedSaveCount(count => count + 1);
    showErrorToast('The workspace has changed', 'Nothing was imported. Check the updated preview.');
  }

  const {runAction: saveImport, isPending} = useAsyncAction(
    'Could not import',
    (request: ImportRequest) => saveRequest(request).catch(refreshOutdatedPreview),
  );

  // An incident needs a preview only to report a problem: a new workspace overwrites nothing,
  // and a pasted snapshot has Undo.
  function saveCompleteOutput(request: ImportRequest, origin: SourceOrigin): void {
    const skipsPreview = isNewIncident || (target.isIncident && origin === 'clipboard');
    if (skipsPreview && isCompleteGroupOutput(request, target)) {
      saveImport(request);
    }
  }

  function confirmAndSave(request: ImportRequest, origin: SourceOrigin): void {
    if (target.confirmDestination) {
      target.confirmDestination(request.parsed, () => saveCompleteOutput(request, origin));
    } else {
      saveCompleteOutput(request, origin);
    }
  }

  function changeSource({origin}: ImportSource): void {
    // The Retry button of a failed save would import the previous source.
    hideToast();
    if (origin === 'file') {
      readFile();
    } else {
      resetReader();
    }
  }

  const header = (
    <Header
      title={target.isIncident ? 'Paste output' : 'Import'}
      overline={overline}
      backButton="close"
    >
      {(state.status === 'parsed' || state.status === 'parsedWorkspace') && (
        <Button
          label={CHANGE_SOURCE_LABELS[state.source.origin]}
          variant="text"
          onPress={() => changeSource(state.source)}
        />
      )}
    </Header>
  );

  switch (state.status) {
    case 'idle':
      return (
        <SourceStep
          header={header}
          isIncident={target.isIncident}
          submitLabel={isNewIncident ? 'Estimate' : 'Preview'}
          guide={target.isIncident ? <LagCommandGuide /> : <ImportGuide target={target} />}
          text={pastedText}
          onChangeText={setPastedText}
          onPaste={readClipboard}
          onReadText={() => readText(pastedText)}
          onChooseFile={readFile}
        />
      );
    case 'reading':
      return (
        <ReadingStep
          header={header}
          source={state.source}
          progress={state.progress}
          onCancel={resetReader}
        />
      );
    case 'refused':
      return (
        <RefusalStep
          header={header}
          error={state.error}
          origin={state.origin}
          onPaste={readClipboard}
          onChooseFile={readFile}
          onReset={resetReader}
        />
      );
    case 'parsedWorkspace':
      return (
        <RestoreStep
          key={state.data.workspace.id}
          header={header}
          fileName={state.source.fileName}
          data={state.data}
          onRestored={workspaceId =>
            leaveScreen(() => navigation.replace('Workspace', {workspaceId}))
          }
        />
      );
    case 'parsed':
      return (
        <PreviewStep
          key={`${target.isNewWorkspace} ${state.source.fileName}`}
          header={header}
          source={state.source}
          defaultRequest={state.request}
          remapStatus={state.remapStatus}
          isSaving={isPending}
          outdatedSaveCount={outdatedSaveCount}
          target={target}
          onRemapColumns={remapColumns}
          onCancelRemap={cancelRemap}
          onSave={saveImport}
        />
      );
  }
}
