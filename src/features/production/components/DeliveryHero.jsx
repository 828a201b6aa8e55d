import { useTranslation } from 'react-i18next';
import {
  Column,
  Heading,
  HeroCard,
  Icon,
  Row,
  Text,
} from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { joinWithDots } from '../../../utils/format';
import { fulfilmentIcons } from '../utils/fulfilmentIcons';

const iconsByState = {
  Dispatched: fulfilmentIcons.delivery,
  Delivered: 'checkmark-circle',
};

/** The status of an application in Dispatched or Delivered, with who recorded it and when. */
export function DeliveryHero({ application: { state, events } }) {
  const { t } = useTranslation();
  const { at, actorName } = events.find(event => event.toState === state);
  return (
    <HeroCard role="status">
      <Column gap="xs">
        <Heading variant="title" color="onHero" accentColor="heroAccent">
          {t(`production.hero.${state}.title`)}
        </Heading>
        <Text color="onHeroSecondary">
          {t(`production.hero.${state}.message`)}
        </Text>
      </Column>
      <Row gap="sm">
        <Icon name={iconsByState[state]} size={18} color="heroAccent" />
        <Text fill variant="label" color="onHero">
          {joinWithDots(formatDateTime(at), actorName)}
        </Text>
      </Row>
    </HeroCard>
  );
}
