import type { ComponentType } from "react";
import type { RouteName } from "./routes";
import { getScreenContent } from "./screen-loader";
import { withErrorBoundary } from "./with-error-boundary";

const screensWithBoundary: Partial<Record<RouteName, ComponentType>> = {};

/** The navigators register screens in a loop, where each one's own parameter type is lost. */
export function getScreen(name: RouteName): ComponentType {
  screensWithBoundary[name] ??= withErrorBoundary(getScreenContent(name));
  return screensWithBoundary[name];
}
