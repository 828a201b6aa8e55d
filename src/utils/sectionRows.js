/** Flattens `itemsBySection` for a list. Each non-empty section starts with a `{ id, section }` row. */
export function buildSectionRows(itemsBySection) {
  return Object.entries(itemsBySection).flatMap(([section, items]) =>
    items.length > 0 ? [{ id: section, section }, ...items] : [],
  );
}

/** FlashList recycles a view only among rows of one type. */
export function getRowType(row) {
  return row.section ? 'section' : 'item';
}
