import { View } from 'react-native';
import { createThemedStyles, radius } from '../../theme';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

const MARKER_SIZE = 28;

/** @param {{ steps: string[] }} props */
export function NumberedSteps({ steps }) {
  const styles = useStyles();
  return (
    <Column role="list">
      {steps.map((step, index) => (
        <Row key={step} accessible role="listitem">
          <View style={styles.marker}>
            <Text variant="label" color="info" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text fill>{step}</Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.infoFill,
  },
}));
