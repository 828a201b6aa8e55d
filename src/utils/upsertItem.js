/** Returns `items` with `newItem` replacing the item that has the same `keyName` value, or appended. */
export function upsertItem(items, newItem, keyName) {
  const hasSameKey = item => item[keyName] === newItem[keyName];
  return items.some(hasSameKey)
    ? items.map(item => (hasSameKey(item) ? newItem : item))
    : [...items, newItem];
}
