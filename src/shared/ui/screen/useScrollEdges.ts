import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { SPACING } from '../../theme/tokens';

const LARGE_TITLE_SCROLL_LIMIT = 32;

interface ScrollEdges {
  hasContentAbove: boolean;
  hasContentBelow: boolean;
  isTitleCollapsed: boolean;
}

type ScrollListeners = Pick<
  ScrollViewProps,
  'onScroll' | 'onLayout' | 'onContentSizeChange' | 'scrollEventThrottle'
>;

/** Tracks on which sides a scroll view hides content. Only a change of side causes a render. */
export function useScrollEdges(): [ScrollEdges, ScrollListeners] {
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);
  const [isTitleCollapsed, setIsTitleCollapsed] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setHasContentAbove(offset > SPACING.sm);
    setHasContentBelow(contentHeight - viewportHeight - offset > SPACING.lg);
    setIsTitleCollapsed(offset > LARGE_TITLE_SCROLL_LIMIT);
  }

  return [
    { hasContentAbove, hasContentBelow, isTitleCollapsed },
    {
      scrollEventThrottle: 16,
      onScroll: (event) => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
      onLayout: (event) => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    },
  ];
}
