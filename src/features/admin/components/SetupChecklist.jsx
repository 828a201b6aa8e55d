import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Heading,
  Icon,
  ListRow,
  ProgressBar,
  Row,
  Text,
} from '../../../components';
import { useSetupSteps } from '../hooks/useSetupSteps';

export function SetupChecklist({ office }) {
  const { t } = useTranslation();
  const steps = useSetupSteps(office);
  const doneCount = steps.filter(step => step.isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Card variant="selected">
      <Row wrap justify="space-between" rowGap="none">
        <Heading variant="heading">{t('admin.setup.title')}</Heading>
        <Text variant="captionStrong" color="textSecondary">
          {t('admin.setup.progress', { doneCount, stepCount: steps.length })}
        </Text>
      </Row>
      <ProgressBar fraction={doneCount / steps.length} />
      <Column gap="sm">
        {steps.map(step => (
          <StepRow key={step.name} {...step} />
        ))}
      </Column>
    </Card>
  );
}

function StepRow({ name, isDone, routeName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpen = !isDone && routeName !== undefined;
  return (
    <ListRow
      leading={
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isDone ? 'success' : 'controlBorder'}
        />
      }
      title={t(`admin.setup.steps.${name}.title`)}
      subtitle={t(
        isDone ? 'common.done' : `admin.setup.steps.${name}.description`,
      )}
      {...(canOpen && { onPress: () => navigation.navigate(routeName) })}
    />
  );
}
