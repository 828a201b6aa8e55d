import { createContext, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../theme';
import { ScreenFrame } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

/** Holds a function that scrolls the enclosing Screen to a native view. */
export const ScrollToViewContext = createContext(null);

/** A ScreenFrame with scrolling content. `onRefresh` returns a promise and enables pull to refresh. */
export function Screen({ onRefresh, children, ...frameProps }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);

  const scrollToView = useCallback(view => {
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current.scrollTo({ y: y - spacing.lg }),
    );
  }, []);

  return (
    <ScreenFrame
      {...frameProps}
      onFooterLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + sizes.input}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, !frameProps.isFullBleed && styles.gutters]}
        >
          <ScrollToViewContext value={scrollToView}>
            {children}
          </ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  gutters: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
