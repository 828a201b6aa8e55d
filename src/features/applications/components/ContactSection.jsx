import { useTranslation } from 'react-i18next';
import { Card, ListRow, SectionLabel } from '../../../components';
import { useOffice } from '../../catalog/hooks/useOffice';
import { dialNumber, emailOffice } from '../utils/contactLinks';

// Lets a long email address wrap before its domain.
const ZERO_WIDTH_SPACE = '\u200B';

/** Renders nothing when the office has neither a phone number nor an email address. */
export function ContactSection({ reference }) {
  const { t } = useTranslation();
  const office = useOffice().data;
  if (!office?.phone && !office?.email) return null;
  return (
    <>
      <SectionLabel>{t('applications.contact.title')}</SectionLabel>
      <Card gap="xs">
        {office.phone ? (
          <ListRow
            icon="call-outline"
            title={t('applications.contact.call')}
            subtitle={office.phone}
            onPress={() => dialNumber(office.phone)}
          />
        ) : null}
        {office.email ? (
          <ListRow
            icon="mail-outline"
            title={t('applications.contact.email')}
            subtitle={office.email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
            onPress={() =>
              emailOffice(
                office,
                t('applications.contact.subject', { reference }),
              )
            }
          />
        ) : null}
      </Card>
    </>
  );
}
