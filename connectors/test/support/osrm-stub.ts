import { startHttpStub } from "../../../apps/server/test/support/http-stub";

const TABLE_PATH_PATTERN = /^\/table\/v1\/driving\/([\d.,;-]+)$/;
const MAX_TABLE_SIZE = 100;

function buildError(code: string) {
  return { status: 400, body: { code, message: "The request was refused." } };
}

/** A degree of latitude takes 10,000 s southwards and 20,000 s northwards, plus 0.4 s. */
function computeSeconds(fromLat: number, toLat: number) {
  const secondsPerDegree = toLat > fromLat ? 20_000 : 10_000;
  return fromLat === toLat ? 0 : Math.round(Math.abs(toLat - fromLat) * secondsPerDegree) + 0.4;
}

export function startOsrmStub() {
  return startHttpStub(({ url }) => {
    const pairs = TABLE_PATH_PATTERN.exec(url.pathname)?.[1].split(";");
    if (!pairs) return buildError("InvalidUrl");
    if (pairs.length < 2) return buildError("InvalidOptions");
    if (pairs.length > MAX_TABLE_SIZE) return buildError("TooBig");

    const waypoints = pairs.map((pair) => ({ name: "", location: pair.split(",").map(Number) }));
    const latitudes = waypoints.map(({ location }) => location[1]);
    const durations = latitudes.map((from) => latitudes.map((to) => computeSeconds(from, to)));
    return { body: { code: "Ok", durations, sources: waypoints, destinations: waypoints } };
  });
}
