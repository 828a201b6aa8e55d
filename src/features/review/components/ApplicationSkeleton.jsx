import { Card, Row, Skeleton, SkeletonBlock } from '../../../components';

/** Sections of labelled values, with two thumbnails between them when `hasAttachments`. */
export function ApplicationSkeleton({ hasAttachments }) {
  return (
    <Skeleton>
      <SectionSkeleton rowCount={3} />
      {hasAttachments && (
        <Row justify="space-between" gap="none">
          <SkeletonBlock width="48.5%" height={110} />
          <SkeletonBlock width="48.5%" height={110} />
        </Row>
      )}
      <SectionSkeleton rowCount={6} />
    </Skeleton>
  );
}

function SectionSkeleton({ rowCount }) {
  return (
    <>
      <SkeletonBlock width="40%" />
      <Card gap="xl">
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} justify="space-between">
            <SkeletonBlock width="30%" height={14} />
            <SkeletonBlock width="45%" height={14} />
          </Row>
        ))}
      </Card>
    </>
  );
}
