import timeZoneNames from "@vvo/tzdb/time-zones-names.json";

// Hermes has no Intl.supportedValuesOf.
export const TIME_ZONE_OPTIONS = timeZoneNames.map((value) => ({
  value,
  label: value.replaceAll("_", " "),
}));
