import {useState} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {showUndoToast} from '../../records/undoToast';
import {Button} from '../../ui/controls/Button';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {useDiscardConfirmation} from '../../ui/hooks/useDiscardConfirmation';
import {waitForPaint} from '../../ui/hooks/waitForPaint';
import {Header} from '../../ui/layout/Header';
import {hideToast} from '../../ui/overlays/toast';
import {isCompleteGroupOutput} from './importRequest';
import type {ImportRequest} from './importRequest';
import type {ImportTarget} from './ImportTarget';
import {describeFailedRows, formatAcceptedCounts} from './importText';
import {PreviewStep} from './preview/PreviewStep';
import {ReadingStep} from './ReadingStep';
import {RefusalStep} from './RefusalStep';
import {RestoreStep} from './RestoreStep';
import {SourceStep} from './SourceStep';
import {useImportReader} from './useImportReader';
import type {ImportSource} from './useImportReader';

type ImportFlowProps = {overline: string; target: ImportTarget};

/** The steps from choosing a source to saving it, for an open or a new workspace. */
export function ImportFlow({overline, target}: ImportFlowProps): ReactNode {
  const navigation = useAppNavigation();
  const isNewIncident = target.isIncident && target.isNewWorkspace;

  const {state, readFile, readText, remapColumns, resetReader} = useImportReader(
    target,
    saveCompleteOutput,
  );
  const [pastedText, setPastedText] = useState('');
  const leaveScreen = useDiscardConfirmation(
    pastedText !== '',
    'The text that you pasted has not been imported.',
  );

  // Retry repeats the submitted request, so it cannot run a Replace that was not confirmed.
  const {runAction: saveImport, isPending} = useAsyncAction(
    'Could not import',
    async ({parsed, options, plan}: ImportRequest) => {
      await waitForPaint();
      const {commit, openRecords} = await target.saveImport(parsed, options);
      leaveScreen(openRecords);
      // A toast would cover the name of the group that Recovery selects.
      if (!isNewIncident) {
        showUndoToast(commit, `Imported ${formatAcceptedCounts(plan)}`, describeFailedRows(plan));
      }
    },
  );

  // A new workspace overwrites nothing, so an incident needs a preview only to report a problem.
  function saveCompleteOutput(request: ImportRequest): void {
    if (isNewIncident && isCompleteGroupOutput(request)) {
      saveImport(request);
    }
  }

  function changeSource({isPasted}: ImportSource): void {
    // The Retry button of a failed save would import the previous source.
    hideToast();
    if (isPasted) {
      resetReader();
    } else {
      readFile();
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
          label={state.source.isPasted ? 'Edit text' : 'Change file'}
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
          mentionsWorkspaceFile={target.isNewWorkspace && !target.isIncident}
          text={pastedText}
          onChangeText={setPastedText}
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
          isPasted={state.isPasted}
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
          key={state.source.fileName}
          header={header}
          source={state.source}
          defaultRequest={state.request}
          isBusy={isPending || state.isStale}
          target={target}
          onRemapColumns={remapColumns}
          onSave={saveImport}
        />
      );
  }
}
