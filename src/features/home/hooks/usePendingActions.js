import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatRupiah } from '../../../utils/format';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';
import { getNextAction } from '../../applications/utils/nextAction';

/** Describes the next action of each of `applications` that waits for the resident. */
export function usePendingActions(applications) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return applications.filter(getNextAction).map(application => {
    const { id: applicationId, fee, typeCode, typeName } = application;
    const { name, routeName } = getNextAction(application);
    return {
      name,
      applicationId,
      typeCode,
      typeName: getShortTypeName(typeName, typeCode),
      title: t(`home.actions.${name}.title`, { fee: formatRupiah(fee) }),
      label: t(`home.actions.${name}.label`),
      openScreen: () => navigation.navigate(routeName, { applicationId }),
    };
  });
}
