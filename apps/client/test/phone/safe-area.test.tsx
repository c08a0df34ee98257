import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SafeArea } from "../../src/ui/safe-area";

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

async function renderSafeArea() {
  render(
    <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: INSETS }}>
      <SafeArea />
    </SafeAreaProvider>,
  );
  const layoutEvent = { nativeEvent: { layout: FRAME }, persist() {} };
  await act(async () => fireEvent(screen.root, "layout", layoutEvent));
}

function sumPadding(side: "paddingTop" | "paddingBottom") {
  const outerView = screen.toJSON();
  const styles = [outerView, ...outerView.children].map(({ props }) => props.style);
  return styles.reduce((sum, style) => sum + (StyleSheet.flatten(style)[side] ?? 0), 0);
}

test("content stays clear of the status bar and the home bar", async () => {
  await renderSafeArea();
  expect([sumPadding("paddingTop"), sumPadding("paddingBottom")]).toEqual([47, 34]);
});

test("content ends exactly at the top of the keyboard", async () => {
  await renderSafeArea();
  const eventName = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
  const endCoordinates = { screenY: FRAME.height - 300, height: 300 };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));

  expect(sumPadding("paddingBottom")).toBe(300);
});
