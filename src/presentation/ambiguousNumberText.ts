/** Names both `readings` of a number such as "1.250", and an unambiguous spelling of each. */
export function describeReadings(readings: readonly [number, number]): string {
  const decimalValue = Math.min(...readings);
  const groupedValue = Math.max(...readings);
  const decimalText = groupedValue % 10 === 0 ? decimalValue : decimalValue.toFixed(4);
  return `could mean ${groupedValue} or ${decimalValue}. Write ${groupedValue} or ${decimalText}.`;
}
