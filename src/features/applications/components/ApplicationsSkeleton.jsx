import {
  Row,
  SkeletonBlock,
  SkeletonCards,
  SkeletonLabel,
} from '../../../components';
import { radius } from '../../../theme';

const FILTER_WIDTHS = ['15%', '25%', '35%'];

export function ApplicationsSkeleton({ isFilterLoading }) {
  return (
    <SkeletonCards count={5}>
      {isFilterLoading && (
        <Row gap="sm">
          {FILTER_WIDTHS.map(width => (
            <SkeletonBlock
              key={width}
              width={width}
              height={38}
              borderRadius={radius.pill}
            />
          ))}
        </Row>
      )}
      <SkeletonLabel />
    </SkeletonCards>
  );
}
