import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import {
  Column,
  Row,
  showErrorToast,
  Text,
  TextButton,
} from '../src/components';
import { requestCode } from '../src/features/auth/api/authApi';
import { REQUEST_CODE_KEY } from '../src/features/auth/hooks/useRequestCode';
import { useApi } from '../src/runtime/RuntimeContext';
import { signInWithCode } from '../src/store/authThunks';
import { selectUid } from '../src/store/slices/authSlice';
import { createThemedStyles, spacing } from '../src/theme';
import { testLogins } from './testLogins';

const labels = {
  resident: 'Resident',
  officer: 'Officer',
  secondOfficer: 'Officer 2',
  administrator: 'Admin',
};

async function getLatestCode(api, identifier) {
  const { code } = await api.sendAnonymously({
    url: '/dev/codes',
    params: { identifier },
  });
  return code;
}

/** While signed out, offers the test logins and shows the code that the fake sender logged. */
export function TestLoginBar() {
  const api = useApi();
  const dispatch = useDispatch();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const uid = useSelector(selectUid);
  const codeRequest = useMutationState({
    filters: { mutationKey: REQUEST_CODE_KEY, status: 'success' },
  }).at(-1);
  const { data: code } = useQuery({
    enabled: Boolean(codeRequest),
    queryKey: ['devCode', codeRequest?.submittedAt],
    queryFn: () => getLatestCode(api, codeRequest.variables),
  });
  const signIn = useMutation({
    mutationFn: async identifier => {
      await requestCode(api, { identifier });
      await dispatch(
        signInWithCode({
          identifier,
          code: await getLatestCode(api, identifier),
        }),
      );
    },
    onError: showErrorToast,
  });

  if (uid) return null;
  return (
    <Column gap="none" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Text variant="overline" color="warning">
        {code ? `Dev · code ${code}` : 'Dev · test logins'}
      </Text>
      <Row justify="space-between">
        {Object.entries(testLogins).map(([name, identifier]) => (
          <TextButton
            key={name}
            color="text"
            label={labels[name]}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(identifier)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.warningFill,
  },
}));
