import { useTranslation } from 'react-i18next';
import { ChoiceChip, Column, ScrollRow, TextField } from '../../../components';
import { MAX_NOTE_LENGTH } from '../../../utils/validation';
import { toggleSentence } from '../utils/toggleSentence';

/** A multiline TextField above chips that add the common reasons for `action` to its text. */
export function NoteField({ action, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const reasons = t(`review.${action}.reasons`, { returnObjects: true });
  return (
    <Column gap="xs">
      <TextField
        multiline
        maxLength={MAX_NOTE_LENGTH}
        placeholder={t('review.notePlaceholder')}
        value={value}
        onChange={onChange}
        {...fieldProps}
      />
      <ScrollRow>
        {Object.values(reasons).map(({ label, sentence }) => (
          <ChoiceChip
            key={label}
            role="checkbox"
            icon={value.includes(sentence) ? 'checkmark' : 'add'}
            label={label}
            isSelected={value.includes(sentence)}
            onPress={() => onChange(toggleSentence(value, sentence))}
          />
        ))}
      </ScrollRow>
    </Column>
  );
}
