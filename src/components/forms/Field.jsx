import { useContext, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Row } from '../layout/Row';
import { ScrollToViewContext } from '../screen/Screen';
import { Text } from '../text/Text';
import { FieldError } from './FieldError';

/**
 * The label, hint and error around a control. `labelNote` is a counter or "Optional".
 * `ref.focus()` scrolls the field into view, which is how a form reveals its first error.
 */
export function Field({
  ref,
  label,
  labelProps,
  labelNote,
  hint,
  error,
  children,
}) {
  const viewRef = useRef(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(
    ref,
    () => ({ focus: () => scrollToView?.(viewRef.current) }),
    [scrollToView],
  );

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <Row>
        <Text fill variant="label" {...labelProps}>
          {label}
        </Text>
        {labelNote ? (
          <Text variant="captionStrong" color="textSecondary">
            {labelNote}
          </Text>
        ) : null}
      </Row>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs + 2 } });
