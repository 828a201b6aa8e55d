import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  ListRow,
  SectionLabel,
  Text,
} from '../../../components';
import { formatRupiah } from '../../../utils/format';
import { formatFigure, getReturnedItemLabel } from '../utils/reportFigures';
import { CountBars } from './CountBars';
import { FigureTiles } from './FigureTiles';
import { VolumeSection } from './VolumeSection';

export function ReportContent({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paidAmount, paidCount, refundDueCount } = report;

  return (
    <>
      <FigureTiles report={report} />
      <VolumeSection report={report} />
      <SectionLabel>{t('report.backlog.title')}</SectionLabel>
      <CountBars
        emptyMessage={t('report.backlog.empty')}
        rows={report.backlog.map(({ state, count }) => ({
          key: state,
          label: t(`domain.states.${state}`),
          count,
        }))}
      />
      <SectionLabel>{t('report.returnedItems.title')}</SectionLabel>
      <CountBars
        emptyMessage={t('report.returnedItems.empty')}
        rows={report.mostReturnedItems.map(returnedItem => ({
          key: returnedItem.item,
          label: getReturnedItemLabel(returnedItem),
          count: returnedItem.count,
        }))}
      />
      <SectionLabel>{t('report.fees.title')}</SectionLabel>
      <Card gap="sm">
        <ListRow
          icon="wallet-outline"
          tone="success"
          title={formatRupiah(paidAmount)}
          subtitle={t('report.fees.paid', {
            count: paidCount,
            countText: formatFigure(paidCount),
          })}
        />
        <Divider />
        <ListRow
          icon="arrow-undo-outline"
          tone={refundDueCount > 0 ? 'warning' : 'neutral'}
          title={t('report.fees.refundsDue', { count: refundDueCount })}
          onPress={() => navigation.navigate('Refunds')}
        />
      </Card>
      <Text variant="caption" color="textSecondary">
        {t('report.definitions')}
      </Text>
    </>
  );
}
