import {formatNumber} from '../../../presentation/formatting';
import {ImportError} from '../../ImportError';
import {isCommandLine} from '../../text/commandLine';
import {isLogLine} from '../../text/scanLines';
import type {Line} from '../../text/scanLines';

const TOP_LEVEL_KEY_PATTERN =
  /^(?:(?:- )?(?:apiVersion|kind|metadata|spec|status|items):(?:\s|$)|[\w.-]+: &\w)/;
const DOCUMENT_START_PATTERN = /^(?:---|(?:- )?(?:apiVersion|kind):)/;
const SPEC_KEY_PATTERN =
  /^["']?(?:topicName|partitions|partitionCount|replicas|retention\.ms)["']?:/;
const ANCHOR_PATTERN = /[:-] &\w/;

// js-yaml takes most of the import time, so the keys that no record uses are omitted.
const UNUSED_BLOCK_KEYS = new Set(['status:', 'annotations:', 'labels:', 'managedFields:']);
const USED_METADATA_PATTERN = /^["']?strimzi\.io\/(?:managed|cluster)["']?:/;
const UNUSED_SCALAR_PATTERN = /^(?:creationTimestamp|generation|resourceVersion): [\w":./-]+$/;

/** `endsDocument` is false for a list item that another item follows. */
type ManifestVisitor = (lines: Line[], endsDocument: boolean) => void;

/**
 * Calls `visitManifest` with each Kubernetes YAML document of the input, without the prompts between
 * them. A list is passed as one single-item list per item, which keeps each slice of work short.
 */
export function createManifestScanner(visitManifest: ManifestVisitor): {
  readLine(line: Line): void;
  endInput(): void;
} {
  let lines: Line[] = [];
  let documentIndent = 0;
  let itemIndent: number | null = null;
  let unusedBlockIndent = Infinity;
  let hasAnchor = false;
  // The line of other text at which the latest manifest ended.
  let endingLine: Line | null = null;

  function flushLines(endsDocument: boolean): void {
    if (lines.length > 0) {
      visitManifest(lines, endsDocument);
    }
    lines = [];
    hasAnchor = false;
  }

  /** Flushes the lines that `line` ends. Returns false when `line` is not part of a manifest. */
  function trackStructure(line: Line, content: string, indent: number): boolean {
    const isListItem = content === '-' || content.startsWith('- ');
    if (isListItem && lines[lines.length - 1]?.text.slice(documentIndent) === 'items:') {
      itemIndent = indent;
    } else if (isListItem && indent === itemIndent) {
      // A later item can refer to an anchor, so a list that has one is not split.
      if (!hasAnchor) {
        flushLines(false);
        lines.push({...line, text: `${' '.repeat(documentIndent)}items:`});
      }
    } else if (lines.length === 0 || indent <= documentIndent) {
      itemIndent = null;
      if (!TOP_LEVEL_KEY_PATTERN.test(content)) {
        endingLine = lines.length > 0 ? line : endingLine;
        flushLines(true);
        return false;
      }
      documentIndent = indent;
    }
    return true;
  }

  /** Throws `ImportError` when a manifest continues below the text that seemed to end it. */
  function assertNoInterruption(content: string, indent: number): void {
    if (endingLine === null || DOCUMENT_START_PATTERN.test(content) || isCommandLine(content)) {
      endingLine = null;
    } else if (indent > documentIndent && SPEC_KEY_PATTERN.test(content)) {
      throw new ImportError(
        'unreadable',
        `Line ${formatNumber(endingLine.lineNumber)} interrupts a manifest.`,
        'Remove that line. If the terminal wrapped it, write the output to a file and import that.',
      );
    }
  }

  function readLine(line: Line): void {
    const content = line.text.trimStart();
    const indent = line.text.length - content.length;
    const definesAnchor = content.includes('&') && ANCHOR_PATTERN.test(content);
    if (content.startsWith('#') || (indent === 0 && isLogLine(content))) {
      return;
    }
    if (indent > unusedBlockIndent && !definesAnchor) {
      if (USED_METADATA_PATTERN.test(content)) {
        lines.push(line);
      }
      return;
    }
    unusedBlockIndent = UNUSED_BLOCK_KEYS.has(content) ? indent : Infinity;
    if (!UNUSED_SCALAR_PATTERN.test(content) && trackStructure(line, content, indent)) {
      hasAnchor ||= definesAnchor;
      lines.push(line);
    }
    assertNoInterruption(content, indent);
    if (line.mayBeTruncated) {
      flushLines(true);
    }
  }

  return {readLine, endInput: () => flushLines(true)};
}
