import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  DiscardGuard,
  IconButton,
  Screen,
  ScreenHeader,
} from '../../../components';

/**
 * The screen around the `form` of one field or attachment. It closes after `onApply` or `onRemove`.
 * @param {{ kind: 'field' | 'attachment' }} props
 */
export function DefinitionEditorFrame({
  kind,
  form,
  isNew,
  isProtected,
  onApply,
  onRemove,
  children,
}) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  function applyValues(values) {
    onApply(values);
    setIsFinished(true);
  }

  function removeDefinition() {
    setIsConfirmingRemoval(false);
    onRemove();
    setIsFinished(true);
  }

  const removeButton = !isNew && !isProtected && (
    <IconButton
      icon="trash-outline"
      label={t(`admin.${kind}.remove`)}
      onPress={() => setIsConfirmingRemoval(true)}
    />
  );
  const title = t(`admin.${kind}.${isNew ? 'newTitle' : 'editTitle'}`);
  const footer = (
    <Button
      label={t('common.done')}
      isBusy={isFinished}
      onPress={form.handleSubmit(applyValues)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} trailing={removeButton} />}
      footer={footer}
    >
      {children}
      <DiscardGuard hasChanges={isDirty} isSaved={isFinished} />
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title={t(`admin.${kind}.removeTitle`)}
          message={t('admin.editor.removeMessage')}
          confirmLabel={t('admin.remove')}
          onConfirm={removeDefinition}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}
