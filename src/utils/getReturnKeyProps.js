/** TextField props whose return key focuses `nextName` in a react-hook-form `form`, or closes the keyboard without it. */
export function getReturnKeyProps(form, nextName) {
  if (!nextName) return { enterKeyHint: 'done' };
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
