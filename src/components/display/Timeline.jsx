import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';
import { Icon } from './Icon';

const MARKER_SIZE = 24;
const markerIcons = { done: 'checkmark', failed: 'close' };

/**
 * @param {{ steps: {
 *   title: string, status: 'done' | 'current' | 'upcoming' | 'failed',
 *   time?: string, description?: string, note?: string,
 * }[] }} props
 */
export function Timeline({ steps }) {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <TimelineStep
          key={index}
          step={step}
          isLast={index === steps.length - 1}
        />
      ))}
    </View>
  );
}

function TimelineStep({ step, isLast }) {
  const styles = useStyles();
  const { title, status, time, description, note } = step;
  return (
    <Row role="listitem" align="stretch">
      <Column gap="none" align="center">
        <View style={[styles.marker, styles[status]]}>
          {markerIcons[status] && (
            <Icon name={markerIcons[status]} size={16} color="surface" />
          )}
        </View>
        {!isLast && (
          <View style={[styles.connector, status === 'done' && styles.done]} />
        )}
      </Column>
      <Column fill gap="none" style={!isLast && styles.spaced}>
        <Row
          wrap
          gap="sm"
          rowGap="none"
          justify="space-between"
          style={styles.titleRow}
        >
          <Text
            variant="bodyStrong"
            color={status === 'upcoming' ? 'textSecondary' : 'text'}
            style={styles.title}
          >
            {title}
          </Text>
          {time ? (
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
          ) : null}
        </Row>
        {description ? (
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        ) : null}
        {note ? (
          <View style={styles.note}>
            <Text variant="bodySmall">“{note}”</Text>
          </View>
        ) : null}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
  },
  done: { backgroundColor: colors.success },
  failed: { backgroundColor: colors.danger },
  current: { borderWidth: 7, borderColor: colors.accent },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: 3,
    backgroundColor: colors.border,
  },
  titleRow: { alignContent: 'center', minHeight: MARKER_SIZE },
  title: { flexShrink: 1 },
  spaced: { paddingBottom: spacing.lg },
  note: {
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
