import { useNavigation } from '@react-navigation/native';
import { useOpenWizard } from '../../apply/hooks/useOpenWizard';

/** Returns a function that opens a draft in the wizard, and any other application in its detail. */
export function useOpenApplication() {
  const navigation = useNavigation();
  const { resumeDraft } = useOpenWizard();
  return function openApplication({ id, state }) {
    if (state === 'Draft') {
      resumeDraft(id);
    } else {
      navigation.navigate('ApplicationDetail', { applicationId: id });
    }
  };
}
