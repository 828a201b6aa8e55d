import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

/** Swipes between full-size pages. `ref` receives `{ showPage(index) }`. */
export function Pager({
  ref,
  pageCount,
  pageIndex,
  isSwipeEnabled,
  onPageChange,
  renderPage,
}) {
  const scrollRef = useRef(null);
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState(windowSize);
  const size = { width: layout.width, height: layout.height };

  function scrollToPage(index) {
    scrollRef.current.scrollTo({ x: index * size.width, animated: false });
  }

  useImperativeHandle(ref, () => ({
    showPage(index) {
      scrollToPage(index);
      onPageChange(index);
    },
  }));

  function handleScroll({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / size.width);
    if (index !== pageIndex && index >= 0 && index < pageCount)
      onPageChange(index);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      testID="pager"
      tabIndex={0}
      scrollEnabled={isSwipeEnabled}
      scrollEventThrottle={16}
      showsHorizontalScrollIndicator={false}
      style={StyleSheet.absoluteFill}
      onLayout={event => setLayout(event.nativeEvent.layout)}
      onContentSizeChange={() => scrollToPage(pageIndex)}
      onScroll={handleScroll}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          aria-hidden={index !== pageIndex}
          style={[styles.page, size]}
        >
          {renderPage(index, size)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { overflow: 'hidden' } });
