import {truncateText} from '../../domain/text';
import type {IncrementalTask} from '../../tasks/runTask';
import {ImportError} from '../ImportError';
import {isLogLine, scanLines} from './scanLines';

const MAX_JSON_DEPTH = 64;
/** Depth is checked in this many leading characters. Hermes's parser limits it everywhere. */
const DEPTH_CHECK_LENGTH = 20_000;
const MAX_SYNTAX_MESSAGE_LENGTH = 120;

const JSON_START_PATTERN = /^\s*(?:\{|\[\s*(?:[[{\]]|$))/;
const JSON_CONTINUATION_PATTERN =
  /^\s*(?:["{}\],]|\[\s*(?:[[{\]"]|$)|(?:-?[\d.]+|true|false|null)(?:,|$))/;
const KCAT_DOCUMENT_START = '{"originating_broker"';

export function isJsonStart(lineText: string): boolean {
  return JSON_START_PATTERN.test(lineText) && !isLogLine(lineText);
}

function hasExcessiveDepth(source: string): boolean {
  let depth = 0;
  let isInString = false;
  const endIndex = Math.min(source.length, DEPTH_CHECK_LENGTH);
  for (let index = 0; index < endIndex && depth <= MAX_JSON_DEPTH; index += 1) {
    const character = source[index];
    if (character === '\\') {
      index += 1;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (!isInString && (character === '[' || character === '{')) {
      depth += 1;
    } else if (!isInString && (character === ']' || character === '}')) {
      depth -= 1;
    }
  }
  return depth > MAX_JSON_DEPTH;
}

function createDepthError(): ImportError {
  return new ImportError(
    'tooLarge',
    `The JSON is nested more than ${MAX_JSON_DEPTH} levels deep.`,
    'Choose planning JSON, or the output of kcat or kubectl.',
  );
}

/** Throws `ImportError` when `source` is invalid or too deeply nested. */
export function parseJson(source: string): unknown {
  if (hasExcessiveDepth(source)) {
    throw createDepthError();
  }
  try {
    return JSON.parse(source);
  } catch (error) {
    if (error instanceof RangeError) {
      throw createDepthError();
    }
    const cause = String(error).replace('SyntaxError: ', '');
    throw new ImportError(
      'unreadable',
      `The JSON is not valid (${truncateText(cause, MAX_SYNTAX_MESSAGE_LENGTH)}).`,
      'Check that it is complete, with no comments or trailing commas.',
    );
  }
}

/** Returns the source of each JSON object between prompts, logs or code fences. */
export function* findJsonSources(text: string): IncrementalTask<string[]> {
  const sources: string[] = [];
  let lineTexts: string[] = [];
  let isBelowAnnotation = false;

  function endSource(): void {
    if (lineTexts.length > 0) {
      const source = lineTexts.join('\n');
      // kcat prints no final line break, so the next prompt follows the closing brace.
      sources.push(source.slice(0, source.lastIndexOf('}') + 1) || source);
      lineTexts = [];
    }
  }

  yield* scanLines(text, line => {
    const continuesSource =
      lineTexts.length > 0 &&
      JSON_CONTINUATION_PATTERN.test(line.text) &&
      !line.text.startsWith(KCAT_DOCUMENT_START);
    if (continuesSource) {
      lineTexts.push(line.text);
      return;
    }
    endSource();
    // kubectl's YAML holds an outdated copy of each resource in this annotation.
    if (isJsonStart(line.text) && !isBelowAnnotation) {
      lineTexts.push(line.text);
    }
    isBelowAnnotation = line.text.includes('last-applied-configuration');
  });
  endSource();
  return sources;
}
