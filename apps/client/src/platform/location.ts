import type { Coordinates } from "@iom/core/contract/maps";
import * as Location from "expo-location";

async function requestPermission(): Promise<boolean> {
  // On Android each request pauses the activity, and callers read a position when it resumes.
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** Asks for the permission if needed. "unavailable" is a transient failure, as in a tunnel. */
export async function readPosition(): Promise<Coordinates | "denied" | "unavailable"> {
  const isAllowed = (await requestPermission()) && (await Location.hasServicesEnabledAsync());
  if (!isAllowed) return "denied";
  return Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(
    ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude }),
    () => "unavailable",
  );
}
