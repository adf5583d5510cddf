/** Removes `values` from `selection` if all of them are in it, and otherwise adds the missing ones. */
export function toggleValues<Value>(selection: Value[], values: Value[]): Value[] {
  const missingValues = values.filter((value) => !selection.includes(value));
  return missingValues.length > 0
    ? [...selection, ...missingValues]
    : selection.filter((value) => !values.includes(value));
}
