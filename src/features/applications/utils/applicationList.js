import { buildSectionRows } from '../../../utils/sectionRows';
import { OPEN_STATES } from './openStates';
import { getDisplayedState, isFinished, isOpen } from './stages';

const FILTER_ORDER = [
  'Draft',
  ...OPEN_STATES,
  'Collected',
  'Delivered',
  'Rejected',
  'Cancelled',
];

/** `drafts` replaces the drafts among `serverRows`. A null `selectedState` keeps every state. */
export function buildListRows({ serverRows, drafts, selectedState }) {
  const isSelected = ({ state }) => !selectedState || state === selectedState;
  return buildSectionRows({
    open: serverRows.filter(isSelected).filter(isOpen),
    drafts: drafts.filter(isSelected),
    finished: serverRows.filter(isSelected).filter(isFinished),
  });
}

/**
 * Returns a filter for each state that has an application, and for `selectedState`.
 * Paid is labelled as Approved unless one of its applications had a fee.
 */
export function listStateFilters({ stateCounts, serverRows, selectedState }) {
  return FILTER_ORDER.filter(
    state => stateCounts[state] > 0 || state === selectedState,
  ).map(state => {
    const fees = serverRows
      .filter(row => row.state === state)
      .map(row => row.fee);
    const fee = Math.max(0, ...fees);
    return { state, displayedState: getDisplayedState({ state, fee }) };
  });
}
