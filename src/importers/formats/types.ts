import type {ImportKind} from '../../domain/schemas';
import type {Pass} from '../../tasks/passes';
import type {Line} from '../text/scanLines';
import type {ParsedRecords} from '../types';

/** A parser. The driver runs `passes` in slices, then calls `getRecords`. */
export type Reader<Records = ParsedRecords> = {passes?: readonly Pass[]; getRecords(): Records};

/** Receives every line of the input before its `passes`, and ignores those of other formats. */
export type LineReader = Reader & {readLine: (line: Line) => void};

export type LineSyntax = {
  /** True for a line that only this format has. */
  isSignatureLine: (lineText: string) => boolean;
  /** Substrings that show cheaply whether the format may follow another one in the input. */
  markers: string[];
  createReader: () => LineReader;
  /** True for a format that people edit, whose files are complete without a final line break. */
  isHandEdited?: boolean;
};

export type JsonSyntax = {
  /** A substring of every document of this format. */
  marker: string;
  isDocument: (document: unknown) => boolean;
  createReader: (documents: unknown[]) => Reader;
};

/** The kinds of data that a workspace needs. The import guide lists the formats by them. */
export type ImportNeed = 'topics' | 'lag' | 'traffic' | 'brokers';

/** A format without `lines`, `json` and `findTextReader` is read when no other one matches. */
export type ImportFormat = {
  /** Stored in import records, so it never changes. */
  kind: ImportKind;
  /** User-visible name. */
  label: string;
  /** The shell command that prints the format, in lines short enough for a narrow phone. */
  commandLines?: string[];
  /** A script, query or header row to show as it is, in place of `commandLines`. */
  script?: string;
  /** User-visible steps or notes that accompany the command. */
  instructions?: string;
  needs: readonly ImportNeed[];
  lines?: LineSyntax;
  json?: JsonSyntax;
  /** For metrics, which are too large for one `JSON.parse`. Returns null for another format. */
  findTextReader?: (text: string) => Reader | null;
};
