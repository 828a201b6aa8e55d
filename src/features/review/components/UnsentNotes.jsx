import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components';
import { ValueCard } from './ValueCard';

/** Shows the notes that the officer typed before a conflict, for copying. */
export function UnsentNotes({ decisions }) {
  const { t } = useTranslation();
  const notes = [
    decisions.approve.form.getValues('note'),
    decisions.return.form.getValues('note'),
    decisions.reject.form.getValues('rejectReason'),
  ].filter(note => note.trim() !== '');

  if (notes.length === 0) return null;
  return (
    <ValueCard>
      {notes.map((note, index) => (
        <DetailRow
          key={index}
          label={t('review.conflict.unsentNote')}
          value={note}
          copyText={note}
        />
      ))}
    </ValueCard>
  );
}
