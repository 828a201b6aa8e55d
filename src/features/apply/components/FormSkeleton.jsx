import { Column, Skeleton, SkeletonBlock } from '../../../components';
import { sizes } from '../../../theme';

const LABEL_WIDTHS = ['30%', '45%', '35%'];

export function FormSkeleton() {
  return (
    <Skeleton>
      <Column gap="xl">
        <Column>
          <SkeletonBlock width="65%" height={28} />
          <SkeletonBlock width="80%" />
        </Column>
        {LABEL_WIDTHS.map(width => (
          <Column key={width} gap="sm">
            <SkeletonBlock width={width} />
            <SkeletonBlock height={sizes.input} />
          </Column>
        ))}
      </Column>
    </Skeleton>
  );
}
