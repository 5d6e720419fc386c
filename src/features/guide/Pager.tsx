import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useMotion } from '@shared/theme/useMotion';

interface PagerProps {
  pages: readonly ReactNode[];
  pageIndex: number;
  onSwipe: (pageIndex: number) => void;
}

export function Pager({ pages, pageIndex, onSwipe }: PagerProps): ReactNode {
  const { isReduced } = useMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const visibleIndexRef = useRef(pageIndex);
  const [pageWidth, setPageWidth] = useState(0);

  useEffect(() => {
    if (pageIndex !== visibleIndexRef.current) {
      scrollViewRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: !isReduced });
    }
  }, [pageIndex, pageWidth, isReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
      onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
        const visibleIndex = Math.round((contentOffset.x / contentSize.width) * pages.length);
        if (visibleIndex !== visibleIndexRef.current && visibleIndex in pages) {
          visibleIndexRef.current = visibleIndex;
          onSwipe(visibleIndex);
        }
      }}
    >
      {pages.map((page, index) => (
        <View
          key={index}
          aria-hidden={index !== pageIndex}
          style={[styles.page, { width: pageWidth }]}
        >
          {page}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
});
