import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, DocumentIllustration, Row, Text } from '../../../components';

const MIN_TEXT_WIDTH = 120;

/** A document's illustration and name. `trailing` drops below the text when the row is too narrow. */
export function DocumentSummary({ code, title, subtitle, trailing }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row>
      <DocumentIllustration code={code} />
      <Row fill wrap gap="sm" rowGap="xs">
        <Column
          gap="none"
          style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
        >
          <Text variant="subheading">{title}</Text>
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
