import { useNavigation } from '@react-navigation/native';
import { useStartApplication } from '../../apply/hooks/useStartApplication';

/** Returns a function that opens a draft in the wizard, and any other application in its detail. */
export function useOpenApplication() {
  const navigation = useNavigation();
  const { resumeDraft } = useStartApplication();
  return function openApplication({ id, state }) {
    if (state === 'Draft') {
      resumeDraft(id);
    } else {
      navigation.navigate('ApplicationDetail', { applicationId: id });
    }
  };
}
