import {FILE_TYPES, getFileName, getPacketName} from './artifacts';
import type {Artifact, ArtifactKind} from './artifacts';
import {createZip} from './createZip';
import type {ProgressListener} from './createZip';
import type {ExportSource} from './exportSource';
import {serializePartitionPlan} from './partitionPlanJson';
import {renderReport} from './report/renderReport';
import {listSteps} from './runbook/listSteps';
import {renderRunbook} from './runbook/renderRunbook';
import {listStepFiles} from './runbook/stepSections';
import {serializeTopicChanges} from './topicChangeCsv';
import {serializeWorkspace} from './workspaceJson';

type PdfRenderer = (html: string) => Promise<Uint8Array>;

/** Returns the content of a text artifact, or the HTML from which the report is printed. */
export function renderArtifactText(kind: ArtifactKind, source: ExportSource): string {
  switch (kind) {
    case 'report':
      return renderReport(source);
    case 'workspaceJson':
      return serializeWorkspace(
        source.data,
        source.exportedAt,
        source.findings,
        source.unreadableRecordCount,
      );
    case 'topicChangeCsv':
      return serializeTopicChanges(source);
    case 'partitionPlanJson':
      return serializePartitionPlan(source);
    case 'runbook':
      return renderRunbook(source);
  }
}

export async function buildArtifact(
  kind: ArtifactKind,
  source: ExportSource,
  renderPdf: PdfRenderer,
): Promise<Artifact> {
  const text = renderArtifactText(kind, source);
  return {
    fileName: getFileName(kind, source),
    mimeType: FILE_TYPES[kind].mimeType,
    content: kind === 'report' ? await renderPdf(text) : text,
  };
}

/** Returns the files that the runbook's commands read, which are exported with it. */
export function listRunbookAttachments(source: ExportSource): Artifact[] {
  return listSteps(source.changes, source).flatMap(listStepFiles);
}

/** Returns a single artifact unchanged, and several as a zip that contains one directory. */
export async function bundleArtifacts(
  artifacts: readonly Artifact[],
  source: ExportSource,
  onProgress: ProgressListener,
): Promise<Artifact> {
  const [firstArtifact] = artifacts;
  if (firstArtifact !== undefined && artifacts.length === 1) {
    return firstArtifact;
  }
  const packetName = getPacketName(source);
  const entries = artifacts.map(({fileName, content}) => ({
    path: `${packetName}/${fileName}`,
    content,
  }));
  return {
    fileName: `${packetName}.zip`,
    mimeType: 'application/zip',
    content: await createZip(entries, source.exportedAt, onProgress),
  };
}
