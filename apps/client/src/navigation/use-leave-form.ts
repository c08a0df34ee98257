import type { SavedRecord } from "../ui/form/use-record-form";
import { toRecord, type RecordRouteName } from "./routes";
import { useNavigator } from "./use-navigator";
import { useScreenPosition } from "./use-screen-position";

/** After a save: opens the new record's page, or else goes back. */
export function useLeaveForm(recordScreen: RecordRouteName): (saved: SavedRecord) => void {
  const navigator = useNavigator();
  const { goBack } = useScreenPosition();
  return ({ id, isNew, isOnServer }) => {
    if (isNew && isOnServer) navigator.replace(toRecord(recordScreen, id));
    else goBack();
  };
}
