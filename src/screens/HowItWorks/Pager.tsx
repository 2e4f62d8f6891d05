import { Children, type ReactNode, useEffect, useRef } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { spacing } from '../../libs/theme';

interface PagerProps {
  pageIndex: number;
  onSwipe(pageIndex: number): void;
  children: ReactNode;
}

/** Shows one child at a time, each as a window-wide page that scrolls vertically. */
export function Pager({ pageIndex, onSwipe, children }: PagerProps) {
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledIndex = useRef(0);

  // A swipe scrolls by itself, so only a change from a button needs this.
  useEffect(() => {
    if (pageIndex !== scrolledIndex.current) {
      scrolledIndex.current = pageIndex;
      scrollViewRef.current?.scrollTo({
        x: pageIndex * width,
        animated: false,
      });
    }
  }, [pageIndex, width]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    scrolledIndex.current = Math.round(
      event.nativeEvent.contentOffset.x / width,
    );
    onSwipe(scrolledIndex.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="pager"
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
    >
      {Children.map(children, (page, index) => (
        <View
          aria-hidden={index !== pageIndex}
          style={[styles.page, { width }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {page}
          </ScrollView>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
});
