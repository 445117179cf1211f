import {useState} from 'react';
import {useAppNavigation} from '../../app/routes';
import {getPacketName} from '../../exporters/artifacts';
import type {Artifact, ArtifactKind} from '../../exporters/artifacts';
import {prepareExportSource} from '../../exporters/exportSource';
import type {ExportSource} from '../../exporters/exportSource';
import {ExportTooLargeError} from '../../exporters/ExportTooLargeError';
import {buildArtifact, bundleArtifacts, listRunbookAttachments} from '../../exporters/packet';
import {formatBytes} from '../../presentation/formatting';
import {useServices} from '../../services/ServicesContext';
import {useWorkspaceStore} from '../../store/hooks';
import {runTaskInSlices} from '../../tasks/runTask';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {waitForPaint} from '../../ui/hooks/waitForPaint';
import {showErrorToast, showSuccessToast} from '../../ui/overlays/toast';
import {ARTIFACT_OPTIONS} from './artifactOptions';

export type ExportDestination = 'shareSheet' | 'phone';

/** `fraction` is from 0 to 1. */
export type ExportProgress = {label: string; fraction: number};

type ExportController = {
  startExport: (kinds: readonly ArtifactKind[], destination: ExportDestination) => void;
  /** Null unless an export is running. */
  progress: ExportProgress | null;
};

/** A packet with more files, as a reassignment of many batches gives, is shared as one zip. */
const MAX_SHARED_FILE_COUNT = 10;

export function useExport(): ExportController {
  const navigation = useAppNavigation();
  const {clock, pdfService, shareService} = useServices();
  const store = useWorkspaceStore();
  const [progress, setProgress] = useState<ExportProgress | null>(null);

  function reportProgress(label: string, fraction: number): Promise<void> {
    setProgress({label, fraction});
    return waitForPaint();
  }

  async function loadSource(): Promise<ExportSource> {
    const {data, queries, unreadableRecordCount} = await store.loadWorkspaceData();
    const task = prepareExportSource(data, clock.getCurrentTime().toISOString(), {
      findings: queries.listReviewFindings(),
      unreadableRecordCount,
    });
    return runTaskInSlices(task);
  }

  async function exportFiles(
    kinds: readonly ArtifactKind[],
    destination: ExportDestination,
  ): Promise<void> {
    await reportProgress('Preparing…', 0);
    const source = await loadSource();
    const artifacts: Artifact[] = [];
    for (const kind of kinds) {
      const fraction = (artifacts.length + 1) / (kinds.length + 1);
      await reportProgress(`Creating ${ARTIFACT_OPTIONS[kind].title}…`, fraction);
      artifacts.push(await buildArtifact(kind, source, html => pdfService.renderPdf(html)));
      if (kind === 'runbook') {
        artifacts.push(...listRunbookAttachments(source));
      }
      // Leaving the screen cancels the export, so that no system sheet opens over another screen.
      if (!navigation.isFocused()) {
        return;
      }
    }

    if (destination === 'shareSheet' && artifacts.length <= MAX_SHARED_FILE_COUNT) {
      await reportProgress('Sharing…', 1);
      await shareService.shareFiles(getPacketName(source), artifacts);
      return;
    }
    const label = destination === 'shareSheet' ? 'Sharing…' : 'Saving…';
    const file = await bundleArtifacts(artifacts, source, zipFraction =>
      reportProgress(label, (kinds.length + zipFraction) / (kinds.length + 1)),
    );
    if (!navigation.isFocused()) {
      return;
    }
    await reportProgress(label, 1);
    if (destination === 'shareSheet') {
      await shareService.shareFiles(getPacketName(source), [file]);
    } else if ((await shareService.saveFile(file)) === 'saved') {
      showSuccessToast('Saved', file.fileName);
    }
  }

  const {runAction} = useAsyncAction(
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
    'If it fails again, choose fewer files.',
  );

  return {startExport: runAction, progress};
}
