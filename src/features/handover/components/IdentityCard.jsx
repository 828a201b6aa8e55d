import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  Skeleton,
  SkeletonDetailRow,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { joinWithDots } from '../../../utils/format';
import {
  DocumentSummary,
  DocumentSummarySkeleton,
} from '../../applications/components/DocumentSummary';
import { IdentityRows } from '../../profile/components/IdentityRows';

/** The document to hand over and the values to compare with the resident's ID. */
export function IdentityCard({ application }) {
  const { t } = useTranslation();
  const { applicant, documentType, fee, formData, reference } = application;
  return (
    <Card>
      <DocumentSummary
        code={documentType.code}
        title={localizeText(documentType.name)}
        subtitle={joinWithDots(
          formData.childName,
          reference,
          t(fee === 0 ? 'common.free' : 'review.feeStatuses.paid'),
        )}
      />
      <Divider />
      <IdentityRows applicant={applicant} />
    </Card>
  );
}

export function IdentityCardSkeleton() {
  return (
    <Skeleton>
      <Card>
        <DocumentSummarySkeleton />
        <Divider />
        <SkeletonDetailRow />
        <SkeletonDetailRow />
        <SkeletonDetailRow />
      </Card>
    </Skeleton>
  );
}
