import type { EndpointName } from "@iom/core/contract/api";
import { useDisabledReason } from "../data/member";
import type { Action } from "../ui/action";
import type { Destination } from "./routes";
import { useNavigator } from "./use-navigator";

interface OpenActionOptions extends Pick<Action, "label" | "icon"> {
  to: Destination;
  /** What the screen at `to` will call. The action is disabled when the member cannot. */
  endpoint: EndpointName;
}

export function useOpenAction({ to, endpoint, ...action }: OpenActionOptions): Action {
  const navigator = useNavigator();
  return {
    ...action,
    onPress: () => navigator.open(to),
    disabledReason: useDisabledReason(endpoint),
  };
}
