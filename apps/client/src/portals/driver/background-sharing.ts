import type { AppError } from "@iom/core/errors";
import { i18n } from "@iom/core/locales/i18n";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { getLinkOrigin, setLinkOrigin } from "../../platform/connection";
import { deleteValue, readValue, writeValue } from "../../platform/device-storage";
import { callPortal } from "../portal-api";

const TASK_NAME = "share-van-position";
const LINK_KEY = "shared-round-link";

interface DriverLink {
  token: string;
  origin: string;
}

/** Leaves the sharing of any other round running. */
export async function stopBackgroundSharing(token: string | null): Promise<void> {
  const link = await readValue<DriverLink>(LINK_KEY);
  if (link && link.token !== token) return;
  await deleteValue(LINK_KEY);
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/**
 * Returns whether the system allowed it. Started with the app in view and announced on screen, it
 * needs only the "while using the app" permission.
 */
export async function startBackgroundSharing(token: string): Promise<boolean> {
  await writeValue(LINK_KEY, { token, origin: getLinkOrigin(token) });
  const options: Location.LocationTaskOptions = {
    accuracy: Location.Accuracy.High,
    activityType: Location.ActivityType.AutomotiveNavigation,
    timeInterval: 20_000,
    deferredUpdatesInterval: 20_000,
    distanceInterval: 100,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t("roundPortals.driver.notificationTitle"),
      notificationBody: i18n.t("roundPortals.driver.notificationBody"),
    },
  };
  return Location.startLocationUpdatesAsync(TASK_NAME, options).then(
    () => true,
    () => false,
  );
}

// Defined as the app loads, because the system may start it for this task alone.
defineTask<{ locations: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
  const link = await readValue<DriverLink>(LINK_KEY);
  const coords = data?.locations.at(-1)?.coords;
  if (link === null) return stopBackgroundSharing(null);
  if (!coords) return undefined;

  const { token, origin } = link;
  setLinkOrigin(token, origin);
  const position = { lat: coords.latitude, lng: coords.longitude };
  return callPortal(token, "reportPosition", { position }).catch(async ({ code }: AppError) => {
    if (code === "invalid_transition" || code === "link_invalid") {
      await stopBackgroundSharing(token);
    }
  });
});
