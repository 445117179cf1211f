/** Returns the property `key` of a parsed JSON or YAML value, or undefined for a scalar. */
export function getProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null
    ? (value as Record<string, unknown>)[key]
    : undefined;
}

/** Returns an empty array unless the property `key` is one. */
export function getArrayProperty(value: unknown, key: string): unknown[] {
  const property = getProperty(value, key);
  return Array.isArray(property) ? property : [];
}

/** Returns a scalar as text. Null for anything else, so a YAML alias is never expanded. */
export function formatScalar(value: unknown): string | null {
  return value === undefined || typeof value === 'object' ? null : String(value);
}

export function getTextProperty(value: unknown, key: string): string | null {
  return formatScalar(getProperty(value, key));
}
