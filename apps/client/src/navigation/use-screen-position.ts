import { useNavigation, useRoute } from "@react-navigation/native";
import { useTheme } from "../ui/theme";
import { isInMenu } from "./menu";
import { isTabName, ROUTE_NAMES, ROUTE_PATHS, type Destination, type RouteName } from "./routes";
import { useNavigator } from "./use-navigator";

interface ScreenPosition {
  /** Reached from the tab bar or the sidebar, so it has no back button. */
  isRoot: boolean;
  goBack: () => void;
}

/** The screen whose path is this one's without its last segment. */
function getParent(name: RouteName, params: { id?: string } | undefined): Destination {
  const parentPath = ROUTE_PATHS[name].split("/").slice(0, -1).join("/");
  const screen = ROUTE_NAMES.find((candidate) => ROUTE_PATHS[candidate] === parentPath) ?? "Home";
  return {
    screen,
    params: parentPath.includes(":id") ? { id: params?.id } : undefined,
  } as Destination;
}

export function useScreenPosition(): ScreenPosition {
  const { isWide } = useTheme();
  const navigation = useNavigation();
  const navigator = useNavigator();
  const { name, params } = useRoute();

  return {
    isRoot: isTabName(name) || (isWide && isInMenu(name)),
    goBack() {
      // A screen opened from its URL has nothing under it.
      if (navigation.canGoBack()) navigation.goBack();
      else navigator.replace(getParent(name as RouteName, params));
    },
  };
}
