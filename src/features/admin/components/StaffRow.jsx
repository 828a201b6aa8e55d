import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Avatar,
  Chevron,
  Chip,
  Column,
  IconTile,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { selectUid } from '../../../store/slices/authSlice';
import { sizes, spacing } from '../../../theme';
import { formatIdentifier } from '../../../utils/format';

export function StaffRow({ member, onPress }) {
  const { t } = useTranslation();
  const isOwnAccount = useSelector(selectUid) === member.uid;
  const { fullName, identifier, role, active } = member;
  return (
    <Touchable onPress={onPress}>
      <Row style={styles.row}>
        {active ? (
          <Avatar name={fullName} />
        ) : (
          <IconTile icon="person-remove-outline" tone="neutral" />
        )}
        <Row fill wrap gap="sm" rowGap="xs" justify="space-between">
          <Column gap="none" style={styles.text}>
            <Text variant="bodyStrong">
              {isOwnAccount ? t('admin.staff.ownName', { fullName }) : fullName}
            </Text>
            <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
              {formatIdentifier(identifier)}
            </Text>
          </Column>
          {role === 'admin' && (
            <Chip tone="info" label={t('admin.staff.adminChip')} />
          )}
        </Row>
        <Chevron />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  text: { maxWidth: '100%' },
});
