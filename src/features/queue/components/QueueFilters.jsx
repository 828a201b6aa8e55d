import { useTranslation } from 'react-i18next';
import { ChoiceChip, ScrollRow } from '../../../components';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';

/** @param {{ filters: { typeId?: string, flagged?: boolean } }} props */
export function QueueFilters({
  filters,
  documentTypes,
  hasFlaggedFilter,
  onChange,
}) {
  const { t } = useTranslation();
  return (
    <ScrollRow>
      {hasFlaggedFilter && (
        <ChoiceChip
          role="checkbox"
          icon="flag"
          label={t('queue.filters.flagged')}
          isSelected={Boolean(filters.flagged)}
          onPress={() => onChange({ ...filters, flagged: !filters.flagged })}
        />
      )}
      <ChoiceChip
        label={t('queue.filters.allTypes')}
        isSelected={!filters.typeId}
        onPress={() => onChange({ ...filters, typeId: undefined })}
      />
      {documentTypes.map(({ id, code, name }) => (
        <ChoiceChip
          key={id}
          label={getShortTypeName(name, code)}
          isSelected={filters.typeId === id}
          onPress={() => onChange({ ...filters, typeId: id })}
        />
      ))}
    </ScrollRow>
  );
}
