import { useTranslation } from 'react-i18next';
import { Column, HeroCard, Icon, Logo, Row, Text } from '../../../components';
import { localizeText } from '../../../i18n';
import { listOpeningHours } from '../../catalog/utils/openingHours';

/** The user's `role`, and their `office` once it has loaded. */
export function StaffHeroCard({ role, office }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Row gap="sm">
        <Logo size={22} />
        <Text fill variant="overline" color="heroAccent">
          {t(`domain.roles.${role}`)}
        </Text>
      </Row>
      {office && (
        <>
          <Column gap="none">
            <Text variant="heading" color="onHero">
              {localizeText(office.name)}
            </Text>
            <Text color="onHeroSecondary">{localizeText(office.regency)}</Text>
          </Column>
          <Row gap="sm" align="flex-start">
            <Icon name="time-outline" size={16} color="heroAccent" />
            <Row fill wrap rowGap="none">
              {listOpeningHours(office.hours).map(text => (
                <Text key={text} variant="bodySmall" color="onHero">
                  {text}
                </Text>
              ))}
            </Row>
          </Row>
        </>
      )}
    </HeroCard>
  );
}
