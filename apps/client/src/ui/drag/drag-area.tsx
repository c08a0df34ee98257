import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type PanGestureHandlerEventPayload,
} from "react-native-gesture-handler";
import type { DragAreaProps, DragPoint } from "./drag-area-props";

const STEP_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

function toDragPoint({ x, y, translationY }: PanGestureHandlerEventPayload): DragPoint {
  return { x, y, deltaY: translationY };
}

export function DragArea(props: DragAreaProps): ReactNode {
  const { label, onStart, onMove, onEnd, onStep, children } = props;
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => onStart?.(toDragPoint(event)))
    .onUpdate((event) => onMove(toDragPoint(event)))
    .onFinalize(() => onEnd?.());

  // A root of its own, because on Android a modal is outside any root that the app may have.
  return (
    <GestureHandlerRootView style={{}}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          aria-label={label}
          accessibilityRole={onStep ? "adjustable" : "image"}
          accessibilityActions={onStep && STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onStep?.(nativeEvent.actionName === "increment" ? -1 : 1)
          }
          collapsable={false}
        >
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
