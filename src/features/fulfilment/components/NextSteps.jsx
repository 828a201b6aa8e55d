import { useTranslation } from 'react-i18next';
import { SectionLabel, Timeline } from '../../../components';

/** @param {{ fulfilment: 'pickup' | 'delivery' }} props */
export function NextSteps({ fulfilment }) {
  const { t } = useTranslation();
  const steps = [
    { title: t('fulfilment.nextSteps.print'), status: 'current' },
    { title: t(`fulfilment.${fulfilment}.notifyStep`), status: 'upcoming' },
    { title: t(`fulfilment.${fulfilment}.receiveStep`), status: 'upcoming' },
  ];
  return (
    <>
      <SectionLabel>{t('fulfilment.nextSteps.title')}</SectionLabel>
      <Timeline steps={steps} />
    </>
  );
}
