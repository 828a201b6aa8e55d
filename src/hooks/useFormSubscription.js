import { useEffect, useEffectEvent } from 'react';

/** Calls `onValuesChange({ name, type, values })`. `type` is 'change' when the user made the change. */
export function useFormSubscription(form, onValuesChange) {
  const reportChange = useEffectEvent(onValuesChange);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: event => reportChange(event),
      }),
    [form],
  );
}
