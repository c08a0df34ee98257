import { startHttpStub } from "../../../apps/server/test/support/http-stub";

export const VESSELFINDER_KEY = "WS-TEST-USERKEY";

export const VOYAGE = { vesselImo: "1000007", portLoading: "Ningbo", portDischarge: "Le Havre" };

const AIS_RECORD = {
  MMSI: 227000001,
  TIMESTAMP: "2026-01-05 08:15:37 UTC",
  LATITUDE: 12.5,
  LONGITUDE: 45.25,
  COURSE: 285.4,
  SPEED: 17.2,
  HEADING: 511,
  NAVSTAT: 0,
  IMO: 1000007,
  NAME: "TEST CARRIER",
  DESTINATION: "LE HAVRE",
  LOCODE: "FRLEH",
  ETA_AIS: "01-20 23:30",
  ETA: "2026-01-20 23:30:00",
  SRC: "TER",
};

export function startVesselFinderStub(fields = {}) {
  const record = { ...AIS_RECORD, ...fields };
  return startHttpStub(({ url: { pathname, searchParams } }) => {
    if (pathname !== "/vessels") return { status: 404 };
    if (searchParams.get("userkey") !== VESSELFINDER_KEY) {
      return {
        headers: { "x-api-error": "Invalid Userkey!" },
        body: { error: "Invalid Userkey!" },
      };
    }
    const isInRange = record.SRC === "TER" || searchParams.get("sat") === "1";
    const isRequested = searchParams.get("imo") === String(record.IMO);
    return { body: isRequested && isInRange ? [{ AIS: record }] : [] };
  });
}
