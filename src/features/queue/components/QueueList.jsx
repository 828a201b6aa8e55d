import { useTranslation } from 'react-i18next';
import { getPagedItems } from '../../../api/queryOptions';
import { Chip, PagedList, SectionLabel } from '../../../components';
import { joinWithDots } from '../../../utils/format';
import { buildSectionRows, getRowType } from '../../../utils/sectionRows';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';
import { PrintedRowAction } from '../../production/components/PrintedRowAction';
import { useServerTime } from '../hooks/useServerTime';
import { formatAge } from '../utils/formatAge';
import { buildQueueChips } from '../utils/queueChips';
import { QueueCard } from './QueueCard';
import { QueueSkeleton } from './QueueSkeleton';

/** The rows of one segment. `onOpen` and `onMarkPrinted` receive a QueueItem; other props go to PagedList. */
export function QueueList({
  segment,
  query,
  onOpen,
  onMarkPrinted,
  ...listProps
}) {
  const { t } = useTranslation();
  const now = useServerTime();
  const items = getPagedItems(query);

  function renderItem({ item }) {
    if (item.section) {
      return (
        <SectionLabel>{t(`production.sections.${item.section}`)}</SectionLabel>
      );
    }
    const typeName = getShortTypeName(item.typeName, item.typeCode);
    const printedButton = isReadyToPrint(item) && (
      <PrintedRowAction
        reference={item.reference}
        onPress={() => onMarkPrinted(item)}
      />
    );
    return (
      <QueueCard
        item={item}
        subtitle={
          segment === 'review'
            ? joinWithDots(typeName, t(`domain.reasons.${item.reason}`))
            : joinWithDots(item.reference, typeName)
        }
        time={formatAge(item.submittedAt, now)}
        action={printedButton}
        onPress={() => onOpen(item)}
      >
        {buildQueueChips(item).map((chip, index) => (
          <Chip key={index} {...chip} />
        ))}
      </QueueCard>
    );
  }

  return (
    <PagedList
      query={query}
      items={segment === 'production' ? buildProductionRows(items) : items}
      getItemType={getRowType}
      renderItem={renderItem}
      skeleton={<QueueSkeleton />}
      {...listProps}
    />
  );
}

function isReadyToPrint({ allowedActions }) {
  return allowedActions.includes('printed');
}

function buildProductionRows(items) {
  return buildSectionRows({
    ready: items.filter(isReadyToPrint),
    waiting: items.filter(item => !isReadyToPrint(item)),
  });
}
