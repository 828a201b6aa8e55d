import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Column, ProgressBar, Text } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';
import {
  describeSlot,
  getSentFraction,
  getStatusText,
} from '../utils/describeSlot';

const colorsByStatus = {
  conversionFailed: 'danger',
  failed: 'danger',
  waiting: 'warning',
};

/** The slot's label above its status, or above `emptyText` while it has no file. */
export function SlotSummary({ label, emptyText, slotState }) {
  const { status } = slotState;
  const isOnline = useIsOnline();
  const description =
    status === 'empty' ? emptyText : describeSlot(slotState, isOnline);
  useChangeAnnouncement(
    status === 'empty'
      ? null
      : `${label}: ${getStatusText(slotState, isOnline)}`,
  );

  return (
    <Column fill gap="none">
      <Text variant="subheading">{label}</Text>
      {description ? (
        <Text
          variant="bodySmall"
          color={colorsByStatus[status] ?? 'textSecondary'}
        >
          {description}
        </Text>
      ) : null}
      {status === 'uploading' && (
        <ProgressBar
          fraction={getSentFraction(slotState)}
          style={styles.progress}
        />
      )}
    </Column>
  );
}

// Announcing the initial message too would read out every slot when the screen opens.
function useChangeAnnouncement(message) {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [message]);
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.xs } });
