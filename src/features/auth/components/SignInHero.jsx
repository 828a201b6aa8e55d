import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  DocumentIllustration,
  Heading,
  HeroCard,
  IconButton,
  Logo,
  Row,
  Text,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { radius, spacing } from '../../../theme';
import { PreferenceSheet } from '../../preferences/components/PreferenceSheet';

// Below this window height, divided by the font scale, the illustration would push the form off the screen.
const MIN_HEIGHT_FOR_ILLUSTRATION = 740;

export function SignInHero({ office }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <HeroCard
        gap="lg"
        style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}
      >
        <Row gap="sm">
          <Logo size={36} />
          <Text fill variant="title" color="onHero">
            Lontar
          </Text>
          <IconButton
            isOnDark
            icon="language-outline"
            label={t('preferences.language')}
            onPress={() => setIsChoosingLanguage(true)}
          />
        </Row>
        {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && (
          <Row gap="none" justify="center">
            <DocumentIllustration
              code="KK"
              width={124}
              style={styles.leftCard}
            />
            <DocumentIllustration
              code="KTP"
              width={160}
              style={styles.frontCard}
            />
            <DocumentIllustration
              code="KIA"
              width={124}
              style={styles.rightCard}
            />
          </Row>
        )}
        <Column gap="sm">
          <Heading color="onHero" accentColor="heroAccent">
            {t('auth.headline')}
          </Heading>
          <Text color="onHeroSecondary">
            {office
              ? `${localizeText(office.name)}, ${localizeText(office.regency)}`
              : t('auth.tagline')}
          </Text>
        </Column>
      </HeroCard>
      {isChoosingLanguage && (
        <PreferenceSheet
          name="language"
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: spacing.xl,
    borderRadius: radius.sheet,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  frontCard: { zIndex: 1, marginHorizontal: -44 },
  leftCard: { transform: [{ translateY: 8 }, { rotate: '-10deg' }] },
  rightCard: { transform: [{ translateY: 8 }, { rotate: '10deg' }] },
});
