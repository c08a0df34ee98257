import { StackActions, useNavigation, type NavigationAction } from "@react-navigation/native";
import { useMemo } from "react";
import { useTheme, type Theme } from "../ui/theme";
import { isTabName, TAB_NAVIGATOR_NAME, type Destination } from "./routes";

function toStackRoute({ screen, params }: Destination): [name: string, params: object | undefined] {
  return isTabName(screen) ? [TAB_NAVIGATOR_NAME, { screen, params }] : [screen, params];
}

/** A push, so that going back retraces the steps. A phone switches to a tab instead. */
export function createOpenAction(destination: Destination, { isWide }: Theme): NavigationAction {
  const route = toStackRoute(destination);
  const isTabSwitch = !isWide && isTabName(destination.screen);
  return isTabSwitch ? StackActions.popTo(...route) : StackActions.push(...route);
}

export interface Navigator {
  open(destination: Destination): void;
  replace(destination: Destination): void;
}

export function useNavigator(): Navigator {
  const navigation = useNavigation();
  const theme = useTheme();
  return useMemo(
    () => ({
      open: (destination) => navigation.dispatch(createOpenAction(destination, theme)),
      replace: (destination) =>
        navigation.dispatch(StackActions.replace(...toStackRoute(destination))),
    }),
    [navigation, theme],
  );
}
