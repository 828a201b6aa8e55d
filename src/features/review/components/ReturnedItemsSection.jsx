import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  Column,
  DetailRow,
  Divider,
  Icon,
  Row,
  SectionLabel,
  Text,
} from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { findReturnEvent } from '../../apply/utils/returnedItems';
import { listReturnedItems } from '../utils/reviewItems';

/** The latest return: its note, its items and, after a resubmission, what became of each. */
export function ReturnedItemsSection({ application }) {
  const { t } = useTranslation();
  const { actorName, at, note } = findReturnEvent(application);
  const isResubmitted = application.state === 'Resubmitted';
  return (
    <>
      <SectionLabel>
        {t(
          isResubmitted
            ? 'review.sections.changes'
            : 'review.sections.returned',
        )}
      </SectionLabel>
      <Card variant={isResubmitted ? 'selected' : undefined}>
        <Column gap="xs">
          <Text variant="caption" color="textSecondary">
            {t('review.changes.returnedBy', {
              name: actorName,
              time: formatDateTime(at),
            })}
          </Text>
          <Text>“{note}”</Text>
        </Column>
        {listReturnedItems(application).map(reviewItem => (
          <Fragment key={reviewItem.item}>
            <Divider />
            {isResubmitted ? (
              <ItemChange reviewItem={reviewItem} />
            ) : (
              <Row>
                <Icon name="flag" color="warning" />
                <Text fill variant="bodyStrong">
                  {reviewItem.label}
                </Text>
              </Row>
            )}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

function ItemChange({ reviewItem }) {
  const { t } = useTranslation();
  const { label, text, previousText, isChanged } = reviewItem;
  const emptyText = t('review.changes.empty');
  return (
    <Column gap="xs">
      <Row>
        <Text fill variant="bodyStrong">
          {label}
        </Text>
        {isChanged ? (
          <Chip
            tone="info"
            icon="refresh"
            label={t('review.changes.changed')}
          />
        ) : (
          <Chip tone="warning" label={t('review.changes.unchanged')} />
        )}
      </Row>
      {previousText !== undefined && (
        <>
          <DetailRow
            label={t('review.changes.before')}
            value={previousText || emptyText}
          />
          <DetailRow
            label={t('review.changes.now')}
            value={text || emptyText}
          />
        </>
      )}
    </Column>
  );
}
