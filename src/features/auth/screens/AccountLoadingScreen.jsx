import { useTranslation } from 'react-i18next';
import {
  Column,
  Logo,
  QueryContent,
  Screen,
  Spinner,
  Text,
} from '../../../components';
import { SignOutButton } from '../components/SignOutButton';

/** Shown until `query` has data. It has no skeleton, because the next screen depends on the account's role. */
export function AccountLoadingScreen({ query }) {
  const { t } = useTranslation();
  const isBlocked = query.isError || query.isPaused;

  const loadingState = (
    <Column fill gap="lg" align="center" justify="center">
      <Logo size={88} />
      <Text role="heading" variant="heading" align="center">
        {t('auth.openingAccount')}
      </Text>
      <Spinner />
    </Column>
  );
  return (
    <Screen footer={isBlocked && <SignOutButton />}>
      <QueryContent query={query} skeleton={loadingState} />
    </Screen>
  );
}
