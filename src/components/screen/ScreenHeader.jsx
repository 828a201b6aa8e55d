import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FIXED_TEXT_MAX_FONT_SCALE } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

/** A back button or `leading`, then a title or `children`, then `trailing`. */
export function ScreenHeader({
  title,
  subtitle,
  leading,
  trailing,
  onBack,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      {leading ?? (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Column fill gap="none">
        {title ? (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={FIXED_TEXT_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
