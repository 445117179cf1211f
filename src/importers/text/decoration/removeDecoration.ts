import {MAX_NOTES_LENGTH} from '../../../domain/limits';
import {visitItems} from '../../../tasks/passes';
import type {IncrementalTask} from '../../../tasks/runTask';
import {MAX_LINE_LENGTH} from '../scanLines';
import {splitIntoChunks} from '../splitIntoChunks';
import {removeInvisibleCharacters} from './invisibleCharacters';
import {findLinePrefixes, removeLinePrefix} from './linePrefixes';
import type {OutputRecognizer} from './linePrefixes';
import {createTableConverter, removeChatQuote, removeCodeMarkup} from './markdown';

/** Prefixes are inferred from this many leading lines. */
const SAMPLE_LINE_COUNT = 200;
const SAMPLE_LINE_LENGTH = 1_000;

// On Hermes, a substring search is many times faster than a pattern, and an anchored pattern twice
// as fast as a search for a character class.
const MARKUP_STRINGS = ['>', '&gt;', '`', '~~~', '|', '{code', '{noformat}'];
const CONTROL_CHARACTERS = ['\0', '\b', '\f', '\u0007', '\u001b', '\u007f', '^['];
const ASCII_PATTERN = /^[^\u0080-\uffff]*$/;

/** A line that ends inside a quoted cell, and the rest of that cell. */
const OPEN_CELL_PATTERN = /(?:^|[,;\t])"(?:[^"]|"")*$/;
const CELL_END_PATTERN = /^(?:[^"]|"")*"(?:[,;\t\r\n]|$)/;

function isPlainText(text: string): boolean {
  const isPresent = (part: string): boolean => text.includes(part);
  return (
    !MARKUP_STRINGS.some(isPresent) &&
    !CONTROL_CHARACTERS.some(isPresent) &&
    ASCII_PATTERN.test(text)
  );
}

function hasUnpairedQuote(lineText: string): boolean {
  return lineText.includes('"') && lineText.split('"').length % 2 === 0;
}

function listSampleLines(chunk: string): string[] {
  const isPlainChunk = isPlainText(chunk);
  return chunk
    .split('\n', SAMPLE_LINE_COUNT)
    .map(rawText => rawText.slice(0, SAMPLE_LINE_LENGTH))
    .map(lineText =>
      isPlainChunk || isPlainText(lineText)
        ? lineText
        : removeCodeMarkup(removeChatQuote(removeInvisibleCharacters(lineText))),
    )
    .map(lineText => lineText.trimEnd())
    .filter(lineText => lineText !== '');
}

/** Returns a function that cleans a chunk of whole lines. It must receive the chunks in order. */
function createChunkCleaner(
  prefixPatterns: readonly RegExp[],
): (chunk: string, nextChunk: string) => string {
  const convertTableLine = createTableConverter();
  let isInQuotedCell = false;

  return (chunk, nextChunk) => {
    // Such a line is a tool's JSON, or it is refused.
    if (chunk.length > MAX_LINE_LENGTH) {
      return chunk;
    }
    const hasMarkup = !isPlainText(chunk);
    // A quoted cell can continue in the next chunk, whose markup is then the user's own text.
    const mustTrackQuotes = isInQuotedCell || (chunk.includes('"') && !isPlainText(nextChunk));
    if (!hasMarkup && !mustTrackQuotes && prefixPatterns.length === 0) {
      return chunk;
    }
    const visibleText = hasMarkup ? removeInvisibleCharacters(chunk) : chunk;
    let nextLineIndex = 0;

    function startsMultilineCell(lineText: string): boolean {
      return (
        lineText.length < 2 * MAX_NOTES_LENGTH &&
        hasUnpairedQuote(lineText) &&
        OPEN_CELL_PATTERN.test(lineText) &&
        CELL_END_PATTERN.test(
          `${visibleText.slice(nextLineIndex, nextLineIndex + MAX_NOTES_LENGTH)}\n${nextChunk.slice(0, MAX_NOTES_LENGTH)}`,
        )
      );
    }

    function cleanLine(lineText: string, index: number, lineTexts: string[]): string {
      nextLineIndex += lineText.length + 1;
      if (isInQuotedCell) {
        isInQuotedCell = !hasUnpairedQuote(lineText);
        return lineText;
      }
      const cleanText = hasMarkup
        ? convertTableLine(
            removeLinePrefix(removeCodeMarkup(removeChatQuote(lineText)), prefixPatterns),
            removeChatQuote(lineTexts[index + 1] ?? ''),
          )
        : removeLinePrefix(lineText, prefixPatterns);
      isInQuotedCell = cleanText === lineText && startsMultilineCell(lineText);
      return cleanText;
    }

    return visibleText.split('\n').map(cleanLine).join('\n');
  };
}

/**
 * Removes what terminals, log collectors, chat apps and Markdown add to `text`. Each line keeps its
 * number, and the further lines of a quoted spreadsheet cell keep their markup.
 */
export function* removeDecoration(
  text: string,
  recognizer: OutputRecognizer,
): IncrementalTask<string> {
  const normalizedText = text.includes('\n') ? text : text.replaceAll('\r', '\n');
  const chunks = splitIntoChunks(normalizedText);
  const cleanChunk = createChunkCleaner(
    findLinePrefixes(listSampleLines(chunks[0] ?? ''), recognizer),
  );
  const cleanChunks: string[] = [];
  yield* visitItems(chunks, (chunk, index) =>
    cleanChunks.push(cleanChunk(chunk, chunks[index + 1] ?? '')),
  );
  const isUnchanged = cleanChunks.every((chunk, index) => chunk === chunks[index]);
  return isUnchanged ? normalizedText : cleanChunks.join('\n');
}
