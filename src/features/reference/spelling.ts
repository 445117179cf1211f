/** A shorter word is one edit away from too many others. */
const MIN_CORRECTED_LENGTH = 6;

/** Returns `word` and each text that lacks one of its letters. */
function listDeletions(word: string): string[] {
  return [word, ...Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1))];
}

/** True if `word` has one letter more, less, wrong or out of order than `correctWord`. */
export function isMisspelling(word: string, correctWord: string): boolean {
  if (word.length < MIN_CORRECTED_LENGTH || word[0] !== correctWord[0]) {
    return false;
  }
  const deletions = listDeletions(correctWord);
  return listDeletions(word).some(deletion => deletions.includes(deletion));
}

/**
 * Returns `phrase` with the word breaks that it has in `text`: "under replicated" for
 * "underreplicated". Both are normalized, so `phrase` has no special character of a pattern.
 */
export function findRespacedPhrase(phrase: string, text: string): string | undefined {
  const letters = Array.from(phrase.replace(/ /g, ''));
  return new RegExp(` (${letters.join(' ?')})`).exec(text)?.[1];
}
