/** Tells whether a line, without any prefix, is tool output. */
export type OutputRecognizer = {
  /** Returns the words in `text` by which a format is found, such as column names. */
  findMarkers(text: string): string[];
  isSignatureLine(lineText: string): boolean;
};

const MAX_PREFIX_LENGTH = 400;
const MAX_PREFIX_COUNT = 8;

const COMMENT_PATTERN = /^\s*(?:#+|\/\/|--|;+|\*|REM)(?= |$)/;
/** What `docker compose logs`, `kubectl logs`, Jenkins and GitHub Actions put before each line. */
const LOG_PREFIX_PATTERN =
  /^(?:[\w.-]{1,64}(?:[-_]\d{1,3}| ) {1,64}\||\[pod\/[\w./-]{1,320}\]|\[?\d{4}-\d\d-\d\dT[\d:]{8}\.\d{3,9}Z\]?|\d\d:\d\d:\d\d(?= {2}))(?= )/;
const PREFIX_END_PATTERN = /\S(?=\s)|[:#+/](?=[a-zA-Z])/g;
/** A prefix is no part of a spreadsheet row or a JSON string. A comma before digits is in a time. */
const CELL_SYNTAX_PATTERN = /"|,(?!\d{3}\b)|\w;|\t.*\t.*\t/;
const MANIFEST_PATTERN = /^\s*(?:- +)?kind:\s*["']?KafkaTopic/;

/** A word with a digit, such as a time, a line number or a pod's name, differs between lines. */
const VARIABLE_WORD_SOURCE = '[a-zA-Z_]*\\d[\\w-]*';
const PREFIX_PART_PATTERN = new RegExp(`(${VARIABLE_WORD_SOURCE})|(\\s+)|\\W`, 'g');

/** Returns a pattern for `prefix` as other lines have it, and the space after it. */
function createPrefixPattern(prefix: string): RegExp {
  const source = prefix
    .trim()
    .replace(PREFIX_PART_PATTERN, (part, variableWord?: string, whitespace?: string) => {
      if (variableWord !== undefined) {
        return VARIABLE_WORD_SOURCE;
      }
      return whitespace === undefined ? `\\${part}` : '\\s+';
    });
  return new RegExp(`^\\s*${source}${/\w$/.test(prefix) ? '(?:\\s|$)' : '\\s?'}`);
}

function findKnownPrefix(lineText: string): string | undefined {
  return (COMMENT_PATTERN.exec(lineText) ?? LOG_PREFIX_PATTERN.exec(lineText))?.[0];
}

/** Returns the longest start of `lineText` that tool output follows and `nextLineText` shares. */
function findOutputPrefix(
  lineText: string,
  nextLineText: string,
  recognizer: OutputRecognizer,
): RegExp | null {
  const knownLength = findKnownPrefix(lineText)?.length ?? 0;
  let outputPrefix: RegExp | null = null;
  for (const {index} of lineText.slice(0, MAX_PREFIX_LENGTH).matchAll(PREFIX_END_PATTERN)) {
    const prefix = lineText.slice(0, index + 1);
    if (CELL_SYNTAX_PATTERN.test(prefix) || recognizer.findMarkers(prefix).length > 0) {
      break;
    }
    const pattern = createPrefixPattern(prefix);
    if (prefix.length > knownLength && !pattern.test(nextLineText)) {
      break;
    }
    if (recognizer.isSignatureLine(lineText.replace(pattern, ''))) {
      outputPrefix = pattern;
    }
  }
  return outputPrefix;
}

/**
 * Returns the patterns of the prefixes that a comment, a log collector or `grep` added to
 * `lineTexts`, which are not blank. A prefix counts when it precedes tool output, or every line.
 */
export function findLinePrefixes(lineTexts: string[], recognizer: OutputRecognizer): RegExp[] {
  // The comments of a manifest are not part of it.
  if (lineTexts.some(lineText => MANIFEST_PATTERN.test(lineText))) {
    return [];
  }
  const markers = recognizer.findMarkers(lineTexts.join('\n'));
  const patterns: RegExp[] = [];
  lineTexts.forEach((lineText, index) => {
    const isCandidate =
      patterns.length < MAX_PREFIX_COUNT &&
      markers.some(marker => lineText.includes(marker)) &&
      !patterns.some(pattern => pattern.test(lineText));
    const pattern =
      isCandidate && findOutputPrefix(lineText, lineTexts[index + 1] ?? '', recognizer);
    if (pattern) {
      patterns.push(pattern);
    }
  });
  const knownPrefix = findKnownPrefix(lineTexts[0] ?? '');
  if (patterns.length > 0 || knownPrefix === undefined) {
    return patterns;
  }
  const knownPattern = createPrefixPattern(knownPrefix);
  return lineTexts.every(lineText => knownPattern.test(lineText)) ? [knownPattern] : [];
}

export function removeLinePrefix(lineText: string, patterns: readonly RegExp[]): string {
  const lineStart = lineText.slice(0, MAX_PREFIX_LENGTH);
  for (const pattern of patterns) {
    const prefix = pattern.exec(lineStart);
    if (prefix !== null) {
      return lineText.slice(prefix[0].length);
    }
  }
  return lineText;
}
