import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  FooterHint,
  OnlineButton,
  OptionCard,
  Screen,
  ScreenHeader,
  ScreenTitle,
  showToast,
  Text,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { playSuccessHaptic } from '../../../utils/haptics';
import { useApplicationAction } from '../../applications/hooks/useApplicationAction';
import { useOffice } from '../../catalog/hooks/useOffice';
import { useAddressSelection } from '../hooks/useAddressSelection';
import { AddressOptions } from './AddressOptions';
import { NextSteps } from './NextSteps';
import { PickupDetails } from './PickupDetails';

export function FulfilmentForm({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useOffice().data;
  const [fulfilment, setFulfilment] = useState(application.fulfilment);
  const selection = useAddressSelection(application.addressId);
  const action = useApplicationAction(application.id, 'fulfilment');
  const isDelivery = fulfilment === 'delivery';
  const isAddressMissing = isDelivery && !selection.addressId;

  function saveChoice() {
    const addressId = isDelivery ? selection.addressId : undefined;
    action.mutate({ fulfilment, addressId }, { onSuccess: leaveScreen });
  }

  function leaveScreen(savedApplication) {
    playSuccessHaptic();
    showToast(t(`fulfilment.${savedApplication.fulfilment}.saved`));
    navigation.goBack();
  }

  const getOptionProps = option => ({
    title: t(`fulfilment.${option}.title`),
    description: t(`fulfilment.${option}.description`),
    isSelected: fulfilment === option,
    onPress: () => setFulfilment(option),
  });

  const header = (
    <ScreenHeader>
      <Text variant="caption" color="textSecondary" align="right">
        {localizeText(application.documentType.name)}
      </Text>
    </ScreenHeader>
  );
  const footer = (
    <>
      <ErrorNotice error={action.error} />
      {!fulfilment && <FooterHint>{t('fulfilment.needsChoice')}</FooterHint>}
      {isAddressMissing && (
        <FooterHint>{t('fulfilment.needsAddress')}</FooterHint>
      )}
      <OnlineButton
        label={t('common.continue')}
        disabled={!fulfilment || isAddressMissing}
        isBusy={action.isPending}
        onPress={saveChoice}
      />
    </>
  );
  return (
    <Screen
      header={header}
      footer={footer}
      onRefresh={selection.addressesQuery.refetch}
    >
      <ScreenTitle
        title={t('fulfilment.title')}
        subtitle={t('fulfilment.subtitle')}
      />
      <OptionCard icon="business-outline" {...getOptionProps('pickup')}>
        {office && <PickupDetails office={office} />}
      </OptionCard>
      <OptionCard icon="bicycle-outline" {...getOptionProps('delivery')}>
        <AddressOptions selection={selection} />
      </OptionCard>
      <NextSteps fulfilment={fulfilment ?? 'unselected'} />
    </Screen>
  );
}
