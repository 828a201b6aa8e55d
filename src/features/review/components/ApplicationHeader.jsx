import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, ScreenHeader, Text } from '../../../components';
import { joinWithDots } from '../../../utils/format';
import { StateChip } from '../../applications/components/StateChip';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';

const MIN_NAME_WIDTH = 120;

/**
 * The staff header of one application. The state drops below the name when the row is too narrow.
 * A `trailing` button replaces the state, because the two together would truncate the name.
 */
export function ApplicationHeader({ application, trailing }) {
  const { t } = useTranslation();
  const { applicant, documentType, reason, reference } = application;
  return (
    <ScreenHeader trailing={trailing}>
      <Row wrap gap="sm" rowGap="none" style={styles.titleRow}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.name}
        >
          {applicant?.fullName ?? t('queue.deletedAccount')}
        </Text>
        {!trailing && <StateChip application={application} />}
      </Row>
      <Text variant="caption" color="textSecondary">
        {joinWithDots(
          reference,
          getShortTypeName(documentType.name, documentType.code),
          t(`domain.reasons.${reason}`),
        )}
      </Text>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginBottom: 2 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_NAME_WIDTH },
});
