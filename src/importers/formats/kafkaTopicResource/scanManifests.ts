import type {Line} from '../../text/scanLines';

const TOP_LEVEL_KEY_PATTERN =
  /^(?:(?:- )?(?:apiVersion|kind|metadata|spec|status|items):(?:\s|$)|[\w.-]+: &\w)/;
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
        flushLines(true);
        return false;
      }
      documentIndent = indent;
    }
    return true;
  }

  function readLine(line: Line): void {
    const content = line.text.trimStart();
    const indent = line.text.length - content.length;
    const definesAnchor = content.includes('&') && ANCHOR_PATTERN.test(content);
    if (content.startsWith('#')) {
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
  }

  return {readLine, endInput: () => flushLines(true)};
}
