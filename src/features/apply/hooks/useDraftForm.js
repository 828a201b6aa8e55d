import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubscription } from '../../../hooks/useFormSubscription';
import { useDraftSync } from './useDraftSync';

/** A form that saves each change to `draft`, and shows the changes that another device makes. */
export function useDraftForm(draft) {
  const draftSync = useDraftSync();
  const { formData } = draft;
  const form = useForm({ defaultValues: formData });

  useFormSubscription(form, ({ name, type, values }) => {
    if (type === 'change') {
      draftSync.editDraft(draft, { formData: { [name]: values[name] } });
    }
  });

  useEffect(() => {
    const shownValues = form.getValues();
    for (const name of Object.keys({ ...shownValues, ...formData })) {
      const value = formData[name] ?? '';
      if (value !== (shownValues[name] ?? '')) {
        form.setValue(name, value);
        form.clearErrors(name);
      }
    }
  }, [form, formData]);

  return form;
}
