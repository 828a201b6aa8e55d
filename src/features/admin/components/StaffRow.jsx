import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Avatar,
  Chevron,
  Chip,
  Column,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { selectUid } from '../../../store/slices/authSlice';
import { sizes } from '../../../theme';
import { formatIdentifier } from '../../../utils/format';

export function StaffRow({ member, onPress }) {
  const { t } = useTranslation();
  const isOwnAccount = useSelector(selectUid) === member.uid;
  const { fullName, identifier, role } = member;
  return (
    <Touchable onPress={onPress}>
      <Row style={styles.row}>
        <Avatar name={fullName} />
        <Column fill gap="none">
          <Row wrap gap="sm" rowGap="none">
            <Text variant="bodyStrong" style={styles.name}>
              {isOwnAccount ? t('admin.staff.ownName', { fullName }) : fullName}
            </Text>
            {role === 'admin' && (
              <Chip tone="info" label={t('admin.staff.adminChip')} />
            )}
          </Row>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {formatIdentifier(identifier)}
          </Text>
        </Column>
        <Chevron />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  name: { flexShrink: 1 },
});
