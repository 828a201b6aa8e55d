import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Column,
  DocumentIllustration,
  Row,
  SkeletonBlock,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';

const MIN_TEXT_WIDTH = 120;

/** A document's illustration and name. `titleNote` ends the title's line; `trailing` drops below the text when the row is too narrow. */
export function DocumentSummary({
  code,
  title,
  titleLineLimit,
  titleNote,
  subtitle,
  trailing,
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row>
      <DocumentIllustration code={code} />
      <Row fill wrap gap="sm" rowGap="xs">
        <Column
          gap="none"
          style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
        >
          <Row gap="sm" align="baseline">
            <Text fill variant="subheading" numberOfLines={titleLineLimit}>
              {title}
            </Text>
            {titleNote}
          </Row>
          {subtitle ? (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
    </Row>
  );
}

export function DocumentSummarySkeleton() {
  return (
    <Row>
      <SkeletonBlock width={48} height={40} borderRadius={spacing.sm} />
      <Column fill gap="sm">
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock width="70%" />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });
