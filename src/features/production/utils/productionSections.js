import { i18n } from '../../../i18n';

export function isReadyToPrint({ allowedActions }) {
  return allowedActions.includes('printed');
}

/** Groups QueueItems into those ready to print and those waiting, each after a `{ id, sectionTitle }` row. */
export function addProductionSections(items) {
  const waitingItems = items.filter(item => !isReadyToPrint(item));
  return [
    ...buildSection('ready', items.filter(isReadyToPrint)),
    ...buildSection('waiting', waitingItems),
  ];
}

function buildSection(name, items) {
  if (items.length === 0) return [];
  const sectionTitle = i18n.t(`production.sections.${name}`);
  return [{ id: name, sectionTitle }, ...items];
}
