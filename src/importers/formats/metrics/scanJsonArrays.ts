import type {Pass} from '../../../tasks/passes';
import {ImportError} from '../../ImportError';

const ITEM_SEPARATORS = ', \t\r\n';

type JsonArrayVisitor = {
  /** `arrayIndex` counts the arrays of the input, which has one for each response. */
  visitItem: (item: unknown, arrayIndex: number) => void;
  /** Receives the text before, between and after the arrays. */
  visitEnvelope: (envelopeText: string) => void;
};

function createDamagedJsonError(): ImportError {
  return new ImportError(
    'unreadable',
    'The JSON is cut off or damaged.',
    'Save the whole response to a file, and choose that file.',
  );
}

/** Returns an `indexOf` that gives Infinity for no match, and searches each part of `text` once. */
function createCharacterFinder(text: string, character: string): (startIndex: number) => number {
  let matchIndex = -1;
  return startIndex => {
    if (matchIndex < startIndex) {
      const index = text.indexOf(character, startIndex);
      matchIndex = index === -1 ? Infinity : index;
    }
    return matchIndex;
  };
}

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') {
    backslashCount += 1;
  }
  return backslashCount % 2 === 1;
}

/** Returns a function that gives the index after the object at `startIndex`, which only increases. */
function createObjectEndFinder(text: string): (startIndex: number) => number {
  const findQuote = createCharacterFinder(text, '"');
  const findOpeningBrace = createCharacterFinder(text, '{');
  const findClosingBrace = createCharacterFinder(text, '}');
  return startIndex => {
    let depth = 1;
    let index = startIndex + 1;
    while (depth > 0) {
      index = Math.min(findQuote(index), findOpeningBrace(index), findClosingBrace(index));
      if (index === Infinity) {
        throw createDamagedJsonError();
      }
      if (text[index] === '"') {
        do {
          index = findQuote(index + 1);
        } while (isEscaped(text, index));
      } else {
        depth += text[index] === '{' ? 1 : -1;
      }
      index += 1;
    }
    return index;
  };
}

function parseItem(source: string): unknown {
  try {
    return JSON.parse(source);
  } catch {
    throw createDamagedJsonError();
  }
}

/**
 * Returns a pass that parses one object per step from each array whose opening bracket ends a match
 * of `arrayStartPattern`. One `JSON.parse` of a 64 MB response would block the screen for seconds.
 */
export function createJsonArrayPass(
  text: string,
  arrayStartPattern: RegExp,
  {visitItem, visitEnvelope}: JsonArrayVisitor,
): Pass {
  const startPattern = new RegExp(arrayStartPattern.source, 'g');
  const findObjectEnd = createObjectEndFinder(text);
  let index = 0;
  let arrayIndex = -1;
  let isInArray = false;

  return () => {
    if (!isInArray) {
      startPattern.lastIndex = index;
      const match = startPattern.exec(text);
      visitEnvelope(text.slice(index, match?.index));
      if (match === null) {
        return 1;
      }
      index = startPattern.lastIndex;
      arrayIndex += 1;
      isInArray = true;
    }
    while (index < text.length && ITEM_SEPARATORS.includes(text.charAt(index))) {
      index += 1;
    }
    const startIndex = index;
    if (text[startIndex] === '{') {
      index = findObjectEnd(startIndex);
      visitItem(parseItem(text.slice(startIndex, index)), arrayIndex);
    } else if (text[startIndex] === ']') {
      isInArray = false;
    } else {
      throw createDamagedJsonError();
    }
    return startIndex / text.length;
  };
}
