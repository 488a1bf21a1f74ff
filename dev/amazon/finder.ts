/**
 * Finds an entry of a long list by its key. Tests and scenarios change the
 * lists freely, so a remembered position is checked before it is used.
 */
export function createFinder<Entry>(
  keyOf: (entry: Entry) => string,
): (list: Entry[], key: string) => Entry | undefined {
  const positions = new WeakMap<Entry[], Map<string, number>>();

  function remembered(list: Entry[], key: string): Entry | undefined {
    const entry = list[positions.get(list)?.get(key) ?? 0];
    return entry && keyOf(entry) === key ? entry : undefined;
  }

  return (list, key) => {
    if (!remembered(list, key)) {
      positions.set(
        list,
        new Map(list.map((entry, position) => [keyOf(entry), position])),
      );
    }
    return remembered(list, key);
  };
}
