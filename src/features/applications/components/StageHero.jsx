import { useTranslation } from 'react-i18next';
import {
  Column,
  Heading,
  HeroCard,
  Icon,
  Row,
  SegmentedProgress,
  Text,
} from '../../../components';
import { formatLongDate } from '../../../utils/dates';
import { formatRupiah } from '../../../utils/format';
import { useEstimates } from '../hooks/useEstimates';
import {
  countCompletedSteps,
  getStage,
  isFinished,
  STEP_COUNT,
} from '../utils/stages';
import { StateChip } from './StateChip';

/** Says where the application is, what happens next and when. */
export function StageHero({ application }) {
  const { t } = useTranslation();
  const estimates = useEstimates(application);
  const textKey = `applications.hero.${getStage(application)}`;
  const completedStepCount = countCompletedSteps(application);
  const overline = isFinished(application)
    ? formatLongDate(application.events.at(-1).at)
    : t('applications.step', {
        step: completedStepCount + 1,
        stepCount: STEP_COUNT,
      });

  return (
    <HeroCard>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="overline" color="heroAccent">
          {overline}
        </Text>
        <StateChip isOutlined application={application} />
      </Row>
      <Column gap="xs">
        <Heading variant="title" color="onHero" accentColor="heroAccent">
          {t(`${textKey}.title`)}
        </Heading>
        <Text color="onHeroSecondary">
          {t(`${textKey}.message`, { fee: formatRupiah(application.fee) })}
        </Text>
      </Column>
      {completedStepCount > 0 && (
        <SegmentedProgress
          filledCount={completedStepCount}
          segmentCount={STEP_COUNT}
          color="heroAccent"
          trackColor="heroTrack"
        />
      )}
      {estimates.length > 0 && (
        <Column gap="sm">
          {estimates.map(({ icon, text }) => (
            <Row key={icon} gap="sm">
              <Icon name={icon} size={16} color="heroAccent" />
              <Text fill variant="label" color="onHero">
                {text}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </HeroCard>
  );
}
