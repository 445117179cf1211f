import {strToU8, zipSync} from 'fflate';
import type {Zippable} from 'fflate';
import {getFileName, getMimeType, getPacketName} from './artifacts';
import type {Artifact, ArtifactKind} from './artifacts';
import type {ExportSource} from './exportSource';
import {serializePartitionPlan} from './partitionPlanJson';
import {renderReport} from './report/renderReport';
import {renderRunbook} from './runbook/renderRunbook';
import {serializeTopicChanges} from './topicChangeCsv';
import {serializeWorkspace} from './workspaceJson';

type PdfRenderer = (html: string) => Promise<Uint8Array>;

/** Returns the content of a text artifact, or the HTML from which the report is printed. */
export function renderArtifactText(kind: ArtifactKind, source: ExportSource): string {
  switch (kind) {
    case 'report':
      return renderReport(source);
    case 'workspaceJson':
      return serializeWorkspace(source.data, source.exportedAt, source.findings);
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
    mimeType: getMimeType(kind),
    content: kind === 'report' ? await renderPdf(text) : text,
  };
}

/** Returns a single artifact unchanged, and several as a zip that contains one directory. */
export function bundleArtifacts(artifacts: readonly Artifact[], source: ExportSource): Artifact {
  const [firstArtifact] = artifacts;
  if (firstArtifact !== undefined && artifacts.length === 1) {
    return firstArtifact;
  }
  const packetName = getPacketName(source);
  const entries: Zippable = {};
  for (const {fileName, content} of artifacts) {
    entries[`${packetName}/${fileName}`] = typeof content === 'string' ? strToU8(content) : content;
  }
  return {
    fileName: `${packetName}.zip`,
    mimeType: 'application/zip',
    // Level 0 stores the files. Deflating a large workspace blocks Hermes for many seconds.
    content: zipSync(entries, {level: 0, mtime: source.exportedAt}),
  };
}
