import {useState} from 'react';
import type {ReactNode} from 'react';
import {Button} from '../../ui/Button';
import {Header} from '../../ui/Header';
import {showSuccessToast} from '../../ui/toast';
import {useDiscardConfirmation} from '../../ui/useDiscardConfirmation';
import {waitForPaint} from '../../ui/waitForPaint';
import type {ImportTarget} from './ImportTarget';
import {describeFailedRows, formatAcceptedCounts} from './importText';
import {PreviewStep} from './preview/PreviewStep';
import type {ImportRequest} from './preview/PreviewStep';
import {ReadingStep} from './ReadingStep';
import {RefusalStep} from './RefusalStep';
import {RestoreStep} from './RestoreStep';
import {SourceStep} from './SourceStep';
import {useImportReader} from './useImportReader';

type ImportFlowProps = {title: string; overline: string; target: ImportTarget};

/** The steps from choosing a source to saving it, for an open or a new workspace. */
export function ImportFlow({title, overline, target}: ImportFlowProps): ReactNode {
  const {restoreWorkspace} = target;
  const {state, readFile, readText, remapColumns, resetReader} = useImportReader(
    restoreWorkspace !== undefined,
  );
  const [pastedText, setPastedText] = useState('');
  const leaveScreen = useDiscardConfirmation(
    pastedText !== '',
    'The text that you pasted has not been imported.',
  );

  async function saveImport({parsed, options, plan}: ImportRequest): Promise<void> {
    await waitForPaint();
    leaveScreen(await target.saveImport(parsed, options));
    showSuccessToast(`Imported ${formatAcceptedCounts(plan)}`, describeFailedRows(plan));
  }

  const header = (
    <Header title={title} overline={overline} backButton="close">
      {(state.status === 'parsed' || state.status === 'parsedWorkspace') && (
        <Button
          label={state.source.isPasted ? 'Edit text' : 'Change file'}
          variant="text"
          onPress={resetReader}
        />
      )}
    </Header>
  );

  switch (state.status) {
    case 'idle':
      return (
        <SourceStep
          header={header}
          isIncident={target.isIncident ?? false}
          acceptsWorkspaceFile={restoreWorkspace !== undefined}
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
          header={header}
          fileName={state.source.fileName}
          data={state.data}
          onRestore={async () => leaveScreen(await restoreWorkspace?.(state.data))}
        />
      );
    case 'parsed':
      return (
        <PreviewStep
          header={header}
          source={state.source}
          parsed={state.parsed}
          isStale={state.isStale}
          target={target}
          onRemapColumns={remapColumns}
          onSave={saveImport}
        />
      );
  }
}
