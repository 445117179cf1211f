/** Returns `record` with the fields of `patch`. An undefined field keeps the record's value. */
export function applyPatch<Row extends object>(record: Row, patch: Partial<NoInfer<Row>>): Row {
  const definedEntries = Object.entries(patch).filter(([, value]) => value !== undefined);
  return {...record, ...Object.fromEntries(definedEntries)};
}
