import {useRef} from 'react';
import type {RefObject} from 'react';
import type {LayoutChangeEvent, ScrollViewInstance, ScrollViewProps} from 'react-native';

type ScrollAnchor = {
  scrollProps: ScrollViewProps & {ref: RefObject<ScrollViewInstance | null>};
  /** The `onLayout` handler of the leading content, whose height varies. */
  onLeadingLayout: (event: LayoutChangeEvent) => void;
  /** Keeps the content after the leading content at its present position on screen. */
  setAnchor: () => void;
  clearAnchor: () => void;
  scrollPastLeadingContent: () => void;
};

/** Scrolls by each height change of the leading content, so that the control in use stays still. */
export function useScrollAnchor(): ScrollAnchor {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const scrollOffsetRef = useRef(0);
  const leadingHeightRef = useRef(0);
  const anchorPositionRef = useRef<number | null>(null);

  function setAnchor(): void {
    anchorPositionRef.current = leadingHeightRef.current - scrollOffsetRef.current;
  }

  function clearAnchor(): void {
    anchorPositionRef.current = null;
  }

  function onLeadingLayout({nativeEvent}: LayoutChangeEvent): void {
    leadingHeightRef.current = nativeEvent.layout.height;
    if (anchorPositionRef.current !== null) {
      scrollOffsetRef.current = Math.max(0, nativeEvent.layout.height - anchorPositionRef.current);
      scrollViewRef.current?.scrollTo({y: scrollOffsetRef.current, animated: false});
    }
  }

  function scrollPastLeadingContent(): void {
    clearAnchor();
    scrollViewRef.current?.scrollTo({y: leadingHeightRef.current, animated: true});
  }

  return {
    scrollProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: ({nativeEvent}) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
      onScrollBeginDrag: clearAnchor,
    },
    onLeadingLayout,
    setAnchor,
    clearAnchor,
    scrollPastLeadingContent,
  };
}
