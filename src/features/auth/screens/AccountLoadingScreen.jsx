import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Column, Logo, QueryContent, Screen, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { SignOutButton } from '../components/SignOutButton';

/** Shown until `query` has data. It has no skeleton, because the next screen depends on the account's role. */
export function AccountLoadingScreen({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isBlocked = query.isError || query.isPaused;

  const loadingState = (
    <Column fill gap="lg" align="center" justify="center">
      <Logo size={88} />
      <Text role="heading" variant="heading" align="center">
        {t('auth.openingAccount')}
      </Text>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
      />
    </Column>
  );
  return (
    <Screen footer={isBlocked && <SignOutButton />}>
      <QueryContent query={query} skeleton={loadingState} />
    </Screen>
  );
}
