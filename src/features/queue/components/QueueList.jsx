import { useTranslation } from 'react-i18next';
import { getPagedItems } from '../../../api/queryOptions';
import { Chip, PagedList, SectionLabel } from '../../../components';
import { localizeText } from '../../../i18n';
import { joinWithDots } from '../../../utils/format';
import { PrintedRowAction } from '../../production/components/PrintedRowAction';
import {
  addProductionSections,
  isReadyToPrint,
} from '../../production/utils/productionSections';
import { useServerTime } from '../hooks/useServerTime';
import { formatAge } from '../utils/formatAge';
import { buildQueueChips } from '../utils/queueChips';
import { QueueCard } from './QueueCard';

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
    if (item.sectionTitle)
      return <SectionLabel>{item.sectionTitle}</SectionLabel>;
    const typeName = localizeText(item.typeName);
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
      items={segment === 'production' ? addProductionSections(items) : items}
      getItemType={item => (item.sectionTitle ? 'section' : 'application')}
      renderItem={renderItem}
      {...listProps}
    />
  );
}
