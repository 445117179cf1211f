/** Returns a function that calls `compute` on first use and then returns the same result. */
export function memoizeResult<Result extends object>(compute: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= compute());
}
