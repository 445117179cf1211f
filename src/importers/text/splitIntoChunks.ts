/** A pattern searches this many characters in a few milliseconds on Hermes. */
const CHUNK_LENGTH = 32_768;

/** Splits `text` at line breaks, so that joining the chunks with `\n` restores it. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex <= text.length) {
    const breakIndex = text.indexOf('\n', startIndex + CHUNK_LENGTH);
    const endIndex = breakIndex === -1 ? text.length : breakIndex;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex + 1;
  }
  return chunks;
}
