// Keeps a list scrolled to its end, until the user scrolls up. FlashList's own
// autoscroll stops following when one update adds more than a screen.

import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';

const END_THRESHOLD = 24;

export function useFollowLatest<Row>(onChange: (isFollowing: boolean) => void) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const metricsRef = useRef({ offset: 0, contentHeight: 0, height: 0 });
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });
  const [isFollowing, setIsFollowing] = useState(true);

  const updateFollowing = useCallback(
    (value: boolean) => {
      setIsFollowing(value);
      onChange(value);
    },
    [onChange]
  );
  const stopFollowing = useCallback(
    () => updateFollowing(false),
    [updateFollowing]
  );

  function scrollToEnd() {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function isAtEnd(): boolean {
    const { offset, contentHeight, height } = metricsRef.current;
    return contentHeight - height - offset <= END_THRESHOLD;
  }

  function handleResize() {
    if (isFollowing) scrollToEnd();
    else if (isAtEnd()) updateFollowing(true);
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
    const previous = lastScrollRef.current;
    metricsRef.current = {
      offset: contentOffset.y,
      contentHeight: contentSize.height,
      height: layoutMeasurement.height,
    };
    lastScrollRef.current = { ...metricsRef.current };
    // The offset also falls when rows are dropped or measured shorter.
    const hasScrolledUp =
      contentOffset.y < previous.offset &&
      contentSize.height === previous.contentHeight;
    if (isAtEnd()) updateFollowing(true);
    else if (hasScrolledUp) stopFollowing();
  }

  return {
    isFollowing,
    stopFollowing,
    startFollowing: () => {
      updateFollowing(true);
      scrollToEnd();
    },
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onLayout(event: LayoutChangeEvent) {
        metricsRef.current.height = event.nativeEvent.layout.height;
        handleResize();
      },
      onContentSizeChange(_width: number, contentHeight: number) {
        metricsRef.current.contentHeight = contentHeight;
        handleResize();
      },
    },
  };
}
