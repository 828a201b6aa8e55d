import { useTranslation } from 'react-i18next';
import { DetailRow, SectionLabel } from '../../../components';
import { ValueCard } from './ValueCard';

/** Shows the ReviewItems that have a value. A press copies one. */
export function ValueSection({ title, items }) {
  const { t } = useTranslation();
  const filledItems = items.filter(({ text }) => text !== '');
  if (filledItems.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ValueCard>
        {filledItems.map(({ item, label, text, copyText, previousText }) => (
          <DetailRow
            key={item}
            label={
              previousText === undefined
                ? label
                : t('review.changes.changedLabel', { label })
            }
            value={text}
            copyText={copyText}
          />
        ))}
      </ValueCard>
    </>
  );
}
