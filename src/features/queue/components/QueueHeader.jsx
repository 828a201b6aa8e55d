import { useTranslation } from 'react-i18next';
import { IconButton, ScreenTitle, SegmentedControl } from '../../../components';
import { joinWithDots } from '../../../utils/format';

const SEGMENTS = ['review', 'production', 'delivery'];

/** `counts` is undefined until the first page has loaded. */
export function QueueHeader({ segment, counts, onChangeSegment, onSearch }) {
  const { t } = useTranslation();
  const options = SEGMENTS.map(value => {
    const name = t(`queue.segments.${value}`);
    const count = counts?.[value];
    return { value, label: count ? `${name} ${count}` : name };
  });
  return (
    <>
      <ScreenTitle
        title={t('queue.title')}
        subtitle={formatSummary(segment, counts, t)}
        trailing={
          <IconButton
            icon="search"
            label={t('queue.search.title')}
            onPress={onSearch}
          />
        }
      />
      <SegmentedControl
        options={options}
        value={segment}
        onChange={onChangeSegment}
      />
    </>
  );
}

function formatSummary(segment, counts, t) {
  if (!counts) return t('queue.summary.oldestFirst');
  if (counts[segment] === 0) return t('queue.summary.empty');
  const formatCount = (name, count) => t(`queue.summary.${name}`, { count });
  if (segment === 'delivery') return formatCount('delivery', counts.delivery);
  if (segment === 'production') {
    const waitingCount = counts.production - counts.readyToPrint;
    return joinWithDots(
      counts.readyToPrint > 0 &&
        formatCount('readyToPrint', counts.readyToPrint),
      waitingCount > 0 && formatCount('waiting', waitingCount),
    );
  }
  return joinWithDots(
    formatCount('waiting', counts.review),
    counts.overdue > 0 && formatCount('overdue', counts.overdue),
  );
}
