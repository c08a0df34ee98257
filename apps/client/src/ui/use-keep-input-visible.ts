import { useRef, type RefObject } from "react";
import {
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from "react-native";

/** Room for the hint or the error under a field. */
const INPUT_MARGIN = 32;

/** Props that scroll the focused input back into view when the keyboard shrinks a ScrollView. */
export function useKeepInputVisible(): ScrollViewProps & { ref: RefObject<ScrollView | null> } {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollOffset = useRef(0);

  function scrollToInput({ nativeEvent: { layout: viewport } }: LayoutChangeEvent): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !content.current) return;
    input.measureLayout(content.current, (_left, top, _width, height) => {
      const minOffset = top + height + INPUT_MARGIN - viewport.height;
      if (minOffset > scrollOffset.current) scrollView.current?.scrollTo({ y: minOffset });
    });
  }

  return {
    ref: scrollView,
    innerViewRef: content as RefObject<View>,
    onLayout: scrollToInput,
    onScroll({ nativeEvent }) {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
}
