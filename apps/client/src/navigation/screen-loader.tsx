import type { ComponentType } from "react";
import type { RouteName } from "./routes";
import { SCREENS } from "./screens";

/** The phone's bundle holds every screen. */
export async function loadScreens(): Promise<void> {}

export function getScreenContent(name: RouteName): ComponentType {
  return SCREENS[name] as ComponentType;
}
