import { useTranslation } from 'react-i18next';
import { ChoiceChip, Row, ScrollRow } from '../../../components';

export function StateFilter({ filters, selectedState, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollRow>
      <Row
        role="radiogroup"
        aria-label={t('applications.list.filter')}
        gap="sm"
      >
        <ChoiceChip
          label={t('applications.list.all')}
          isSelected={selectedState === null}
          onPress={() => onChange(null)}
        />
        {filters.map(({ state, displayedState }) => (
          <ChoiceChip
            key={state}
            label={t(`domain.states.${displayedState}`)}
            isSelected={state === selectedState}
            onPress={() => onChange(state)}
          />
        ))}
      </Row>
    </ScrollRow>
  );
}
