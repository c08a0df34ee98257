import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { measureDistanceKm } from "@iom/core/geography";
import { describe, expect } from "vitest";
import {
  checkProperty,
  damageText,
  FUZZ_OPTIONS,
} from "../../../packages/core/test/support/damage";
import { createDatabase } from "../src/db/database";
import { loadBanFile, queuePinRefresh } from "../src/features/addresses/load-ban-file";
import { test } from "./support/api-test";
import { addStore } from "./support/builders";

/** Invented streets, in the layout of the Base Adresse Nationale. */
const BAN_TEXT = `id;numero;rep;nom_voie;code_postal;code_insee;nom_commune;nom_ancienne_commune;lon;lat
1;12;;Boulevard Saint-Évariste;69003;69383;Lyon 3e Arrondissement;;4.85012;45.76012
2;12;bis;Boulevard Saint-Évariste;69003;69383;Lyon 3e Arrondissement;;4.85013;45.76013
3;240;;Boulevard Saint-Évariste;69008;69388;Lyon 8e Arrondissement;;4.8724;45.7324
4;12;;Rue Saint-Évariste;69003;69383;Lyon 3e Arrondissement;;4.86;45.75
5;3;;Rue de l'Église;01400;01001;Petitbourg;Vieuxbourg;4.92;46.15
6;3;;Rue de l'Église;01400;01002;Grandbourg;;4.95;46.12
7;9;;Rue Sans Position;01400;01002;Grandbourg;;;
`;

const LYON_STORE = { street: "12 boulevard Saint-Évariste", postalCode: "69003", city: "Lyon" };
const MANUAL_PIN = { lat: 45.7, lng: 4.8, precision: "manual" };

async function loadStreets(server, content: string | Buffer = BAN_TEXT) {
  const directory = await mkdtemp(join(tmpdir(), "iom-ban-"));
  const path = join(directory, "adresses.csv");
  await writeFile(path, content);
  return loadBanFile(createDatabase(server.pool), path).finally(() =>
    rm(directory, { recursive: true }),
  );
}

async function locateStore(api, address) {
  return (await api.getPlace({ storeId: await addStore(api, address) })).pin;
}

describe("the bundled towns", () => {
  test.for([
    { postalCode: "93100", city: "Montreuil", lat: 48.86, lng: 2.44 },
    { postalCode: "62170", city: "MONTREUIL", lat: 50.46, lng: 1.76 },
    { postalCode: null, city: "Montreuil", lat: 48.86, lng: 2.44 },
    { postalCode: "75016", city: "Paris 16e", lat: 48.86, lng: 2.28 },
    { postalCode: "42 000", city: "St Etienne Cedex 1", lat: 45.43, lng: 4.39 },
    { postalCode: "59140", city: "Dunkerque", lat: 51.03, lng: 2.38 },
    { postalCode: "20000", city: "Ajaccio", lat: 41.92, lng: 8.74 },
    { postalCode: "5000", city: "Namur", country: "BE", lat: 50.47, lng: 4.87 },
  ])("give $postalCode $city a provisional pin", async ({ lat, lng, ...address }, { api }) => {
    const pin = await locateStore(api, address);
    expect(pin.precision).toBe("town");
    expect(measureDistanceKm(pin, { lat, lng })).toBeLessThan(2);
  });

  test.for([
    { postalCode: "75011", city: "Nulle-Part" },
    { postalCode: "85200", city: "Montreuil" },
    { postalCode: null, city: ".*" },
  ])("give $postalCode $city no pin rather than a wrong one", async (address, { api }) => {
    expect(await locateStore(api, address)).toBeNull();
  });

  test("locate the depot again when its address changes", async ({ api }) => {
    const depotAddress = "ZI Nord, 4 rue des Docks 59000 Lille, France";
    await api.updateCompany({ ...(await api.getCompany({})), depotAddress });
    expect((await api.getPlace({})).pin).toMatchObject({ lat: expect.closeTo(50.63, 1) });
  });
});

describe("street data", () => {
  test.for([
    { street: "12 bd St Evariste", lat: 45.76012 },
    { street: "12 B, BOULEVARD SAINT EVARISTE", lat: 45.76013 },
    { street: "Bâtiment C, 12bis boulevard Saint-Évarriste", lat: 45.76013 },
    { street: "12-14 r. Saint-Évariste", lat: 45.75 },
    { street: "240 boulevard Saint-Évariste", lat: 45.7324 },
    { postalCode: "69421", city: "Lyon Cedex 03", lat: 45.76012 },
    { postalCode: null, lat: 45.76012 },
    { street: "3 rue de l’église", postalCode: "01400", city: "Grandbourg", lat: 46.12 },
    { street: "3 rue de l’église", postalCode: "01400", city: "Vieuxbourg", lat: 46.15 },
  ])("finds the door of %o", async ({ lat, ...address }, { server, api }) => {
    await loadStreets(server);
    const pin = await locateStore(api, { ...LYON_STORE, ...address });
    expect(pin).toMatchObject({ lat, precision: "street" });
  });

  test.for(["130 boulevard Saint-Évariste", "boulevard Saint-Évariste", "12 quai Inconnu"])(
    "leaves the pin of %s provisional",
    async (street, { server, api }) => {
      await loadStreets(server);
      expect(await locateStore(api, { ...LYON_STORE, street })).toMatchObject({
        precision: "town",
      });
    },
  );

  test.for([
    ["gzipped", gzipSync(BAN_TEXT)],
    [
      "saved by a spreadsheet",
      `\ufeff${BAN_TEXT.replaceAll("\n", "\r\n").replaceAll(".", ",").replaceAll(";01", ";1")}`,
    ],
  ])("loads the same from a file %s", async ([, content], { server }) => {
    const readStreets = () => server.query("select * from reference.streets order by 1, 5");
    await loadStreets(server);
    const expected = await readStreets();

    expect(await loadStreets(server, content)).toBe(6);
    expect(await readStreets()).toEqual(expected);
  });

  test.for([
    ["line 5, column lat", BAN_TEXT.replace("45.75", "north")],
    ["is not UTF-8", Buffer.from(BAN_TEXT, "latin1")],
    ["unexpected end of file", gzipSync(BAN_TEXT).subarray(0, 150)],
    ["holds no address", ""],
  ])("refuses a file with: %s", async ([message, content], { server }) => {
    await expect(loadStreets(server, content)).rejects.toThrow(message);
  });

  test("improves existing pins, except those placed by hand", async ({ server, api }) => {
    const address = { street: "3 rue Neuve", postalCode: "21000", city: "Dijon" };
    const storeIds = [await addStore(api, address), await addStore(api, address)];
    await api.setPin({ storeId: storeIds[1], ...MANUAL_PIN });

    await loadStreets(server, `${BAN_TEXT}8;3;;Rue Neuve;21000;21231;Dijon;;5.04;47.32`);
    await queuePinRefresh(createDatabase(server.pool));
    await server.drainJobs();

    expect(await Promise.all(storeIds.map((storeId) => api.getPlace({ storeId })))).toMatchObject([
      { pin: { lat: 47.32, lng: 5.04, precision: "street" } },
      { pin: MANUAL_PIN },
    ]);
  });
});

test("missing and provisional pins are listed until placed by hand", async ({ api }) => {
  await addStore(api, { name: "Provisional" });
  await addStore(api, { name: "Unknown", city: "Nulle-Part" });
  await api.setPin({ storeId: await addStore(api, { name: "Checked" }), ...MANUAL_PIN });

  const { items } = await api.listStorePlaces({});

  expect(items.map((store) => store.name)).toEqual(["Unknown", "Provisional"]);
});

test.for([
  { change: { name: "Renamed", street: "1 Rue OBERKAMPF" }, precision: "manual" },
  { change: { street: "90 rue Saint-Maur" }, precision: "town" },
])("after $change, a pin placed by hand is $precision", async ({ change, precision }, { api }) => {
  const storeId = await addStore(api);
  await api.setPin({ storeId, ...MANUAL_PIN });

  await api.updateStore({ ...(await api.getStore({ id: storeId })), ...change });

  expect((await api.getPlace({ storeId })).pin).toMatchObject({ precision });
});

test("a malformed postal code is refused with its line", async ({ server }) => {
  await expect(loadStreets(server, BAN_TEXT.replace("69003", "69\u0000"))).rejects.toThrow(
    "line 2, column code_postal",
  );
});

test("a damaged file loads, or names its line and changes nothing", FUZZ_OPTIONS, ({ server }) => {
  const listStreets = () => server.query("select s::text from reference.streets s order by 1");
  return checkProperty("addresses", 20, async (pick) => {
    const streets = await listStreets();
    await loadStreets(server, damageText(BAN_TEXT, pick)).catch(async (error) => {
      expect(error.message).toMatch(/line \d|holds no address/);
      expect(await listStreets()).toEqual(streets);
    });
  });
});
