import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from "@react-navigation/native";
import { screenLinkOptions } from "../platform/screen-links";
import {
  isTabName,
  ROUTE_NAMES,
  ROUTE_PATHS,
  TAB_NAMES,
  TAB_NAVIGATOR_NAME,
  type RouteName,
} from "./routes";

export const STACKED_ROUTE_NAMES = ROUTE_NAMES.filter((name) => !isTabName(name));

function listPaths(names: readonly RouteName[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, ROUTE_PATHS[name]]));
}

export const linking: LinkingOptions<{
  [TAB_NAVIGATOR_NAME]: NavigatorScreenParams<ParamListBase>;
}> = {
  ...screenLinkOptions,
  config: {
    screens: {
      [TAB_NAVIGATOR_NAME]: { screens: listPaths(TAB_NAMES) },
      ...listPaths(STACKED_ROUTE_NAMES),
    },
  },
};
