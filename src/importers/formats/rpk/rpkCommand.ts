import {splitTokens} from '../../text/scanLines';

/** The options of rpk's describe commands that take no value. */
const SWITCH_PATTERN = /^-[acpstvi]+$|^--print-|^--verbose$|=/;
const LITERAL_PATTERN = /^["']?([\w.:@/][\w.:@/-]*)["']?$/;

/**
 * Returns the topic or group that follows `rpk <subject> describe` in `lineText`. The result is
 * undefined without that command, and null unless it names exactly one, literally.
 */
export function parseDescribedName(
  lineText: string,
  subject: 'topic' | 'group',
): string | null | undefined {
  const argumentText = lineText.split(` ${subject} describe`)[1]?.split(/[|;&]|\d?>/)[0];
  if (argumentText === undefined) {
    return undefined;
  }
  const [name, otherName] = splitTokens(argumentText).filter((token, index, tokens) => {
    const previousToken = tokens[index - 1] ?? '';
    const isOptionValue = previousToken.startsWith('-') && !SWITCH_PATTERN.test(previousToken);
    return !token.startsWith('-') && token !== '\\' && !isOptionValue;
  });
  return otherName === undefined ? (LITERAL_PATTERN.exec(name ?? '')?.[1] ?? null) : null;
}
