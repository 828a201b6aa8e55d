import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  HeroCard,
  Icon,
  Logo,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { sizes, spacing } from '../../../theme';
import { formatInGroups } from '../../../utils/format';
import { useOffice } from '../../catalog/hooks/useOffice';
import { maskNik } from '../../profile/utils/nik';

export function IdentityHero({ profile }) {
  const { t } = useTranslation();
  const office = useOffice().data;
  return (
    <HeroCard gap="sm">
      <Row gap="sm">
        <Logo size={22} />
        <Text fill variant="overline" color="heroAccent">
          {localizeText(office?.regency)}
        </Text>
      </Row>
      <NikRow nik={profile.nik} />
      <Row wrap gap="xl" rowGap="sm">
        {['village', 'district'].map(key => (
          <HeroField
            key={key}
            label={t(`domain.profileFields.${key}`)}
            variant="bodyStrong"
          >
            {profile[key]}
          </HeroField>
        ))}
      </Row>
    </HeroCard>
  );
}

function NikRow({ nik }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  // Masks the number again when the resident leaves Home.
  useFocusEffect(useCallback(() => () => setIsRevealed(false), []));
  return (
    <Row gap="none">
      <HeroField
        label={t('home.identity.nik')}
        variant="heading"
        maxFontSizeMultiplier={1.1}
        style={styles.nik}
      >
        {isRevealed ? formatInGroups(nik) : maskNik(nik)}
      </HeroField>
      <Touchable
        aria-label={t(
          isRevealed ? 'home.identity.hideNik' : 'home.identity.showNik',
        )}
        style={styles.revealButton}
        onPress={() => setIsRevealed(!isRevealed)}
      >
        <Icon
          name={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="onHeroSecondary"
        />
      </Touchable>
    </Row>
  );
}

function HeroField({ label, ...valueProps }) {
  return (
    <Column gap="none" style={styles.field}>
      <Text variant="caption" color="onHeroSecondary">
        {label}
      </Text>
      <Text color="onHero" {...valueProps} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flexShrink: 1 },
  nik: { letterSpacing: 0.5 },
  revealButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingTop: spacing.lg,
    // Overlaps the card's padding, so that 16 digits fit one line at a width of 320.
    marginRight: -spacing.lg,
  },
});
