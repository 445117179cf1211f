/** Compares two JSON values. Objects must have their keys in the same order. */
export function isSameValue(left: unknown, right: unknown): boolean {
  return (
    left === right || (typeof left === 'object' && JSON.stringify(left) === JSON.stringify(right))
  );
}
