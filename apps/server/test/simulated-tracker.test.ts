import { HOUR_MS } from "@iom/core/dates";
import { expect, test } from "vitest";
import { createSimulatedTracker } from "../../../dev/vessels/simulated-tracker";

test("the simulated vessel sails from Ningbo to Le Havre through the Red Sea", async () => {
  const voyage = {
    imo: "1000007",
    portLoading: "Ningbo",
    portDischarge: "Le Havre",
    etd: "2027-01-01",
    eta: "2027-01-31",
  };
  function fetchReportAfter(dayCount) {
    const now = () => new Date(Date.parse(voyage.etd) + (dayCount * 24 + 12) * HOUR_MS);
    return createSimulatedTracker({ now }).fetchReport(voyage);
  }

  expect(await fetchReportAfter(0)).toMatchObject({ lat: 29.93, lng: 121.85 });
  expect(await fetchReportAfter(19)).toMatchObject({
    lat: expect.closeTo(21, -1),
    lng: expect.closeTo(38, -1),
  });
  expect(await fetchReportAfter(31)).toMatchObject({ lat: 49.47, lng: 0.14 });
});
