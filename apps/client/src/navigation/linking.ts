import { parseLinkUrl } from "@iom/core/links";
import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from "@react-navigation/native";
import { createURL } from "expo-linking";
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
  prefixes: [createURL("/")],
  filter: (url) => parseLinkUrl(url) === null,
  config: {
    screens: {
      [TAB_NAVIGATOR_NAME]: { screens: listPaths(TAB_NAMES) },
      ...listPaths(STACKED_ROUTE_NAMES),
    },
  },
};
