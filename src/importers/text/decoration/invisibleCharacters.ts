/* eslint-disable no-control-regex -- This module removes control characters. */

/** Color and cursor sequences, window titles and character set selections. */
const TERMINAL_SEQUENCE_PATTERN =
  /\u001b(?:\[[\d;?]{0,32}[a-zA-Z]|\][^\u0007\u001b\n]{0,512}(?:\u0007|\u001b\\)|\(B)/g;
/** A color code whose escape character a log viewer replaced with text. */
const PRINTED_COLOR_PATTERN = /(?:\^\[|\ufffd|\u241b)\[[\d;]{0,32}[mK]/g;
/** Control characters, the soft hyphen, zero-width spaces and marks of text direction. */
const INVISIBLE_PATTERN =
  /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\u00ad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Emoji and some scripts need a joiner between two characters. Beside ASCII it has no effect. */
const STRAY_JOINER_PATTERN = /(^|[\t-~])(?:\u200c|\u200d){1,16}/g;
const UNICODE_SPACE_PATTERN = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;

/** Removes terminal sequences and invisible characters, and makes every space a plain one. */
export function removeInvisibleCharacters(text: string): string {
  return text
    .replace(TERMINAL_SEQUENCE_PATTERN, '')
    .replace(PRINTED_COLOR_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(STRAY_JOINER_PATTERN, '$1')
    .replace(UNICODE_SPACE_PATTERN, ' ');
}
