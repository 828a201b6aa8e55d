import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Checkbox,
  Chip,
  FormField,
  Heading,
  Row,
  SheetContent,
  SubmitButton,
} from '../../../components';
import { requiredRules } from '../../../utils/validation';
import { IdentityCard } from './IdentityCard';

/** `onConfirm` receives the collector's name, or undefined when the applicant collects. */
export function IdentityMatch({ application, mutation, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [hasCollector, setHasCollector] = useState(false);
  const form = useForm({ defaultValues: { collectedBy: '' } });
  const confirmHandover = form.handleSubmit(({ collectedBy }) =>
    onConfirm(hasCollector ? collectedBy.trim() : undefined),
  );

  const header = (
    <Row fill wrap gap="sm" justify="space-between">
      <Heading variant="title">{t('handover.match.title')}</Heading>
      <Chip
        tone="success"
        icon="checkmark-circle"
        label={t('handover.match.validCode')}
      />
    </Row>
  );
  const footer = (
    <>
      <SubmitButton
        error={mutation.error}
        label={t('handover.match.confirm')}
        isBusy={mutation.isPending}
        onPress={confirmHandover}
      />
      {/* The keyboard leaves room for one button. */}
      {!hasCollector && (
        <Button
          variant="secondary"
          label={t('handover.scanAnother')}
          disabled={mutation.isPending}
          onPress={onClose}
        />
      )}
    </>
  );
  return (
    <SheetContent header={header} footer={footer}>
      <IdentityCard application={application} />
      <Checkbox
        label={t('handover.match.hasCollector')}
        value={hasCollector}
        onChange={setHasCollector}
      />
      {hasCollector && (
        <FormField
          autoFocus
          control={form.control}
          name="collectedBy"
          rules={requiredRules}
          label={t('handover.match.collector')}
          hint={t('handover.match.collectorHint')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
    </SheetContent>
  );
}
