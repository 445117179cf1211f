import {useState} from 'react';
import {formatBytes} from '../../domain/formatting';
import {getPacketName} from '../../exporters/artifacts';
import type {Artifact, ArtifactKind} from '../../exporters/artifacts';
import {createExportSource} from '../../exporters/exportSource';
import type {ExportSource} from '../../exporters/exportSource';
import {ExportTooLargeError} from '../../exporters/ExportTooLargeError';
import {useAppNavigation} from '../../navigation/routes';
import {useServices} from '../../services/ServicesContext';
import {useWorkspaceStore} from '../../store/hooks';
import {showErrorToast, showSuccessToast} from '../../ui/toast';
import {useAsyncAction} from '../../ui/useAsyncAction';

export type ExportDestination = 'shareSheet' | 'phone';

/** `fileIndex` is the 0-based position of the file that is being generated. */
export type ExportProgress = {kind: ArtifactKind; fileIndex: number; fileCount: number};

type ExportController = {
  startExport: (kinds: readonly ArtifactKind[], destination: ExportDestination) => void;
  isExporting: boolean;
  /** Null unless a file is being generated. */
  progress: ExportProgress | null;
};

/** Lets React commit the latest progress before the next synchronous step blocks the thread. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export function useExport(): ExportController {
  const navigation = useAppNavigation();
  const {clock, pdfService, shareService} = useServices();
  const store = useWorkspaceStore();
  const [progress, setProgress] = useState<ExportProgress | null>(null);

  function captureSource(): ExportSource {
    const queries = store.getQueries();
    return createExportSource(queries.getWorkspaceData(), clock.getCurrentTime().toISOString(), {
      findings: queries.listReviewFindings(),
      unreadableRecordCount: store.unreadableRecordCount,
    });
  }

  async function exportFiles(
    kinds: readonly ArtifactKind[],
    destination: ExportDestination,
  ): Promise<void> {
    const {buildArtifact, bundleArtifacts} = await import('../../exporters/packet');
    const source = captureSource();
    const artifacts: Artifact[] = [];
    for (const kind of kinds) {
      setProgress({kind, fileIndex: artifacts.length, fileCount: kinds.length});
      await yieldToEventLoop();
      artifacts.push(await buildArtifact(kind, source, html => pdfService.renderPdf(html)));
      // Leaving the screen cancels the export, so that no system sheet opens over another screen.
      if (!navigation.isFocused()) {
        return;
      }
    }
    setProgress(null);

    if (destination === 'shareSheet') {
      await shareService.shareFiles(getPacketName(source), artifacts);
      return;
    }
    const file = bundleArtifacts(artifacts, source);
    if ((await shareService.saveFile(file)) === 'saved') {
      showSuccessToast('Saved', file.fileName);
    }
  }

  const {runAction, isPending} = useAsyncAction(
    'Could not export',
    async (kinds: readonly ArtifactKind[], destination: ExportDestination) => {
      try {
        await exportFiles(kinds, destination);
      } catch (error) {
        if (!(error instanceof ExportTooLargeError)) {
          throw error;
        }
        showErrorToast(
          'Workspace JSON is too large',
          `It would be ${formatBytes(error.byteCount)}, and the app can import only ${formatBytes(error.maxByteCount)}. Delete some records or evidence, or choose the other files.`,
        );
      } finally {
        setProgress(null);
      }
    },
    'No file was shared or saved. If it fails again, choose fewer files.',
  );

  return {startExport: runAction, isExporting: isPending, progress};
}
