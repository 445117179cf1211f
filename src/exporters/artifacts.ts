import type {ExportSource} from './exportSource';

/** In the order of the packet. */
export const ARTIFACT_KINDS = [
  'report',
  'workspaceJson',
  'topicChangeCsv',
  'partitionPlanJson',
  'runbook',
] as const;
export type ArtifactKind = (typeof ARTIFACT_KINDS)[number];

/** A string `content` is written as UTF-8. */
export type Artifact = {fileName: string; mimeType: string; content: string | Uint8Array};

export const FILE_TYPES: Record<ArtifactKind, {suffix: string; mimeType: string}> = {
  report: {suffix: 'report.pdf', mimeType: 'application/pdf'},
  workspaceJson: {suffix: 'workspace.json', mimeType: 'application/json'},
  topicChangeCsv: {suffix: 'topic-changes.csv', mimeType: 'text/csv'},
  partitionPlanJson: {suffix: 'partition-plan.json', mimeType: 'application/json'},
  runbook: {suffix: 'runbook.md', mimeType: 'text/markdown'},
};

const MAX_SLUG_LENGTH = 48;
const DEFAULT_SLUG = 'kafka-plan';

/** Keeps only characters that need no escaping in a path, a URI or a shell. */
export function createSlug(name: string): string {
  const slug = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '');
  return slug === '' ? DEFAULT_SLUG : slug;
}

/** Returns "peak-season-2027-01-09": the packet's directory name and each file name's prefix. */
export function getPacketName({data, exportedAt}: ExportSource): string {
  return `${createSlug(data.workspace.name)}-${exportedAt.slice(0, 10)}`;
}

export function getFileName(kind: ArtifactKind, source: ExportSource): string {
  return `${getPacketName(source)}-${FILE_TYPES[kind].suffix}`;
}
