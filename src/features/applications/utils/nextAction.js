/**
 * Returns what the resident must do next and the screen that does it, or null while the office works.
 * @returns {{ name: 'fix' | 'pay' | 'fulfilment' | 'pickup', routeName: string } | null}
 */
export function getNextAction({ allowedActions, fulfilment, state }) {
  if (allowedActions.includes('resubmit'))
    return { name: 'fix', routeName: 'Fix' };
  if (allowedActions.includes('pay'))
    return { name: 'pay', routeName: 'Payment' };
  if (allowedActions.includes('fulfilment') && !fulfilment)
    return { name: 'fulfilment', routeName: 'Fulfilment' };
  if (state === 'ReadyForPickup')
    return { name: 'pickup', routeName: 'Pickup' };
  return null;
}

/** Returns the action of the detail's footer. With nothing to do, that is to view the receipt. */
export function getMainAction(application) {
  const { state } = application;
  if (state === 'Draft') return { name: 'resumeDraft' };
  if (state === 'Rejected' || state === 'Cancelled')
    return { name: 'applyAgain' };
  return (
    getNextAction(application) ?? { name: 'receipt', routeName: 'Receipt' }
  );
}
