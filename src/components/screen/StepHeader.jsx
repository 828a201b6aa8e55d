import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../utils/format';
import { IconButton } from '../buttons/IconButton';
import { SegmentedProgress } from '../feedback/SegmentedProgress';
import { Column } from '../layout/Column';
import { Text } from '../text/Text';
import { ScreenHeader } from './ScreenHeader';

/** The header of a wizard. `step` starts at 1. */
export function StepHeader({ title, step, stepCount, onBack, onClose }) {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      onBack={onBack}
      trailing={
        onClose && (
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        )
      }
    >
      <Column gap="sm">
        <Text variant="caption" color="textSecondary">
          {joinWithDots(title, t('common.step', { step, stepCount }))}
        </Text>
        <SegmentedProgress filledCount={step} segmentCount={stepCount} />
      </Column>
    </ScreenHeader>
  );
}
