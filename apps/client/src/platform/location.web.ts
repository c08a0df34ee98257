import type { Coordinates } from "@iom/core/contract/maps";

const POSITION_OPTIONS = { enableHighAccuracy: true, maximumAge: 10_000, timeout: 15_000 };

export function readPosition(): Promise<Coordinates | "denied" | "unavailable"> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "unavailable"),
      POSITION_OPTIONS,
    );
  });
}
