import { useTranslation } from 'react-i18next';
import { NumberedSteps, SectionLabel } from '../../../components';

/** @param {{ fulfilment: 'pickup' | 'delivery' | 'unselected' }} props */
export function NextSteps({ fulfilment }) {
  const { t } = useTranslation();
  const steps = [
    t('fulfilment.nextSteps.print'),
    t(`fulfilment.${fulfilment}.notifyStep`),
    t(`fulfilment.${fulfilment}.receiveStep`),
  ];
  return (
    <>
      <SectionLabel>{t('fulfilment.nextSteps.title')}</SectionLabel>
      <NumberedSteps steps={steps} />
    </>
  );
}
