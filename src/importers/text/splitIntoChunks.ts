/** A pattern searches this many characters in a few milliseconds on Hermes. */
const CHUNK_LENGTH = 32_768;

/** A line that is longer than a chunk becomes a chunk of its own. */
function findChunkEnd(text: string, startIndex: number): number {
  const limitIndex = startIndex + CHUNK_LENGTH;
  if (limitIndex >= text.length) {
    return text.length;
  }
  const lastBreakIndex = text.lastIndexOf('\n', limitIndex);
  const breakIndex = lastBreakIndex >= startIndex ? lastBreakIndex : text.indexOf('\n', limitIndex);
  return breakIndex === -1 ? text.length : breakIndex;
}

/** Splits `text` at line breaks, so that joining the chunks with `\n` restores it. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex <= text.length) {
    const endIndex = findChunkEnd(text, startIndex);
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex + 1;
  }
  return chunks;
}
