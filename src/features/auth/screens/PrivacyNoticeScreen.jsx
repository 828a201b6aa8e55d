import { useTranslation } from 'react-i18next';
import {
  Card,
  FooterHint,
  IconTile,
  ListRow,
  Row,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SectionLabel,
  Text,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { useOffice } from '../../catalog/hooks/useOffice';

const iconsBySection = {
  collected: 'document-text-outline',
  purpose: 'ribbon-outline',
  access: 'eye-outline',
  protection: 'lock-closed-outline',
  rights: 'hand-left-outline',
};

export function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  const office = useOffice().data;

  return (
    <Screen header={<ScreenHeader title={t('auth.notice.link')} />}>
      <ScreenTitle
        title={t('auth.notice.title')}
        subtitle={t('auth.notice.subtitle')}
      />
      {Object.entries(iconsBySection).map(([section, icon]) => (
        <Card key={section} gap="sm">
          <Row>
            <IconTile icon={icon} />
            <Text fill role="heading" variant="subheading">
              {t(`auth.notice.${section}.title`)}
            </Text>
          </Row>
          <Text color="textSecondary">{t(`auth.notice.${section}.body`)}</Text>
        </Card>
      ))}
      {office && (
        <>
          <SectionLabel>{t('auth.notice.controller')}</SectionLabel>
          <Card>
            <ListRow
              icon="business-outline"
              title={`${localizeText(office.name)}, ${localizeText(office.regency)}`}
              subtitle={[office.address, office.phone, office.email]
                .filter(Boolean)
                .join('\n')}
            />
          </Card>
          <FooterHint>
            {t('auth.notice.version', { version: office.privacyNoticeVersion })}
          </FooterHint>
        </>
      )}
    </Screen>
  );
}
