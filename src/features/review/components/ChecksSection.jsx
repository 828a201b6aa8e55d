import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Icon,
  Row,
  SectionLabel,
  Text,
  TextButton,
} from '../../../components';
import { listChecks } from '../../queue/utils/listChecks';
import { explainFlag } from '../utils/explainFlag';

export function ChecksSection({ application }) {
  const { t } = useTranslation();
  const { autoCheck, documentType } = application;
  return (
    <>
      <SectionLabel>{t('review.sections.checks')}</SectionLabel>
      <Card>
        {listChecks(autoCheck, documentType.code).map(({ name, isFlagged }) =>
          isFlagged ? (
            <FlaggedCheck key={name} name={name} application={application} />
          ) : (
            <Row key={name} align="flex-start">
              <Icon name="checkmark-circle" color="success" />
              <Text fill variant="bodyStrong">
                {t(`review.checks.${name}.passed`)}
              </Text>
            </Row>
          ),
        )}
      </Card>
    </>
  );
}

function FlaggedCheck({ name, application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reference = application.autoCheck.duplicateReference;
  return (
    <Row align="flex-start">
      <Icon name="flag" color="warning" />
      <Column fill gap="none" align="flex-start">
        <Text variant="bodyStrong">{t(`review.checks.${name}.flagged`)}</Text>
        <Text color="textSecondary">{explainFlag(name, application)}</Text>
        {name === 'duplicate' && (
          <TextButton
            label={t('review.checks.duplicate.find', { reference })}
            onPress={() => navigation.push('Search', { term: reference })}
          />
        )}
      </Column>
    </Row>
  );
}
