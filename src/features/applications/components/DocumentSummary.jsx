import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, DocumentIllustration, Row, Text } from '../../../components';

const MIN_TEXT_WIDTH = 120;

/** A document's illustration and name. `titleNote` ends the title's line; `trailing` drops below the text when the row is too narrow. */
export function DocumentSummary({
  code,
  title,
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
            <Text fill variant="subheading">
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

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });
