import type {Line} from '../text/scanLines';

/** A line that ends in a list of configs. In `text`, a line break marks where it was wrapped. */
export type ConfigLine = {text: string; lastLine: Line};

/** What the whole output shows about the width at which its lines may be cut off. */
export type OutputWidth = {
  longestLength: number;
  /** The length of the longest line that visibly lacks its end. */
  longestClippedLength: number;
};

/** The last item of a whole line: a count, a label, or a value that can be a list. */
const WHOLE_ITEM_PATTERN =
  /^(?:[^=]*=.|[\w.]*replicas=$|Configs:$|(?:compact|delete|\d+:\d+)$|(?:\w+:)?(?:\d+|true|false)$)/;
/** What a chat app, or a pager such as `less -S`, appends to a line that it shortens. */
const TRUNCATION_MARKS = ['.', '…', '>'];
const FINAL_LIMIT_PATTERN =
  /^(?:Configs:)?((?:(?:local\.|log\.)?retention|segment)\.(?:ms|bytes))=(\d{1,18})$/;

const FIVE_MINUTES_MS = 300_000;
const FIVE_SECONDS_MS = 5_000;

/** Returns the text after the last comma or space. */
function getLastItem(lineText: string): string {
  const separatorIndex = Math.max(
    lineText.lastIndexOf(','),
    lineText.lastIndexOf(' '),
    lineText.lastIndexOf('\t'),
  );
  return lineText.slice(separatorIndex + 1);
}

function isVisiblyClipped({text}: ConfigLine): boolean {
  return !WHOLE_ITEM_PATTERN.test(getLastItem(text));
}

/** People set limits in round units, and a value that lost its last digits rarely has one. */
function findUnusualFinalKey(lineText: string): string | null {
  const [, key, valueText] = FINAL_LIMIT_PATTERN.exec(getLastItem(lineText)) ?? [];
  const value = Number(valueText);
  const roundUnits = key?.endsWith('.bytes')
    ? [1_000, 1_024]
    : [value < FIVE_MINUTES_MS ? FIVE_SECONDS_MS : FIVE_MINUTES_MS];
  return key === undefined || roundUnits.some(unit => value % unit === 0) ? null : key;
}

/** Updates `width` if `configLine` visibly lacks its end. */
export function recordClippedLength(width: OutputWidth, configLine: ConfigLine): void {
  const {length} = configLine.lastLine.text;
  // A line that is shorter than another does not show the width of the output.
  if (length >= width.longestLength - 1 && isVisiblyClipped(configLine)) {
    width.longestClippedLength = Math.max(width.longestClippedLength, length);
  }
}

/** False when the last value of the line may lack its end. */
export function isLineComplete({text, lastLine}: ConfigLine, width: OutputWidth): boolean {
  const isLongestLine = lastLine.text.length === width.longestLength;
  return (
    !lastLine.mayBeTruncated &&
    !TRUNCATION_MARKS.includes(text.slice(-1)) &&
    // A clipped line is one character shorter when its last one was a space.
    !(isLongestLine && width.longestClippedLength >= width.longestLength - 1)
  );
}

/** Returns a warning when further configs may have followed the end of `configLine`. */
export function describeMissingConfigs(
  configLine: ConfigLine,
  width: OutputWidth,
  entityName: string,
): string | null {
  const isClipped =
    isVisiblyClipped(configLine) ||
    (!configLine.lastLine.mayBeTruncated && !isLineComplete(configLine, width));
  return isClipped
    ? `The configs of ${entityName} are cut off, so some of its settings may be missing.`
    : null;
}

/** Returns a warning when only the last value of `configLine` suggests that it is clipped. */
export function describeUnusualFinalValue(
  configLine: ConfigLine,
  width: OutputWidth,
  entityName: string,
): string | null {
  const isLongestLine = configLine.lastLine.text.length === width.longestLength;
  const key =
    isLongestLine && isLineComplete(configLine, width)
      ? findUnusualFinalKey(configLine.text)
      : null;
  return key === null
    ? null
    : `${key} of ${entityName} is an unusual value at the end of the longest line. Check that the terminal did not cut it off.`;
}
