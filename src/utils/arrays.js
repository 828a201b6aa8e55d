/** Returns `items` with `newItem` replacing the item that has the same `keyName` value, or appended. */
export function upsertItem(items, newItem, keyName) {
  const hasSameKey = item => item[keyName] === newItem[keyName];
  return items.some(hasSameKey)
    ? items.map(item => (hasSameKey(item) ? newItem : item))
    : [...items, newItem];
}

/** Returns `items` without `toggledItem` if it is present, and otherwise with it appended. */
export function toggleItem(items, toggledItem) {
  return items.includes(toggledItem)
    ? items.filter(item => item !== toggledItem)
    : [...items, toggledItem];
}
