import { parseBillOfLading } from "@iom/reader/bill-of-lading/parse-bill-of-lading";
import { describe, expect, test } from "vitest";
import { drawPage } from "./draw-page";

const parseText = (layout: string) => parseBillOfLading([drawPage(layout)]);

const VOYAGE = {
  number: "MRVL8018575",
  vesselName: "MERIVAL ANTARES",
  voyage: "612W",
  portLoading: "NINGBO",
  portDischarge: "LE HAVRE",
  etd: "2026-04-19",
};

describe("layouts", () => {
  test("values under their captions", () => {
    const draft = parseText(`
      Booking No.                 B/L No.
      NGB64222489                 MRVL8018575

      Ocean Vessel / Voy. No.     Port of Loading      Port of Discharge
      MERIVAL ANTARES / 612W      NINGBO, CHINA        LE HAVRE, FRANCE

      Place and Date of Issue     Shipped on Board Date
      NINGBO 21 APR 2026          19 APR 2026
    `);
    expect(draft).toMatchObject({ ...VOYAGE, eta: null, doubts: [] });
  });

  test("values beside their labels", () => {
    const draft = parseText(`
      Navire                 MERIVAL ANTARES    Voyage              612W
      Port d'embarquement    NINGBO (Chine)     Embarqué le         19/04/2026
      Port de débarquement   LE HAVRE           Arrivée prévue le   02/06/2026
      Connaissement n°       MRVL8018575
    `);
    expect(draft).toMatchObject({ ...VOYAGE, eta: "2026-06-02", doubts: [] });
  });

  test("values within a letter", () => {
    const draft = parseText(`
      Your goods under B/L MRVL8018575 were shipped on board on 19 April 2026 and are on vessel
      MERIVAL ANTARES voyage 612W, which sailed from NINGBO and is now expected to arrive at
      LE HAVRE on 2 June 2026.
    `);
    expect(draft).toMatchObject({ ...VOYAGE, eta: "2026-06-02" });
  });
});

test.each(["HB/L No.", "House Bill"])(
  "the number after %s wins over the master number",
  (label) => {
    expect(parseText(`Master B/L No.: CRMD873880    ${label}: SZOW260819`).number).toBe(
      "SZOW260819",
    );
  },
);

describe("vessel", () => {
  test.each([
    ["M/V CORAL MERIDIAN V.0FL4RW1", "CORAL MERIDIAN", "0FL4RW1"],
    ["HEXA PROSPERITY 8 1184-031W", "HEXA PROSPERITY 8", "1184-031W"],
    ["LEVANT STAR VOY. 26/07N", "LEVANT STAR", "26/07N"],
    ["ASC ISABELLA - IP612R", "ASC ISABELLA", "IP612R"],
  ])("%s is split into name and voyage", (text, vesselName, voyage) => {
    expect(parseText(`Vessel/Voyage: ${text}`)).toMatchObject({ vesselName, voyage });
  });

  test("a name keeps its number when the voyage is printed apart", () => {
    const draft = parseText("Vessel: WAN HAI 722    Voyage: W018");
    expect(draft).toMatchObject({ vesselName: "WAN HAI 722", voyage: "W018" });
  });

  test("the ocean vessel wins over the feeder", () => {
    const draft = parseText(`
      FEEDER VSL/VOY : ISLE RUNNER 2246S
      MOTHER VSL/VOY : HEXA PROSPERITY 031W
    `);
    expect(draft).toMatchObject({ vesselName: "HEXA PROSPERITY", voyage: "031W" });
  });

  test.each([
    ["9074729", []],
    ["9074728", ["vesselImo"]],
  ])("IMO number %s has doubts %j", (vesselImo, doubts) => {
    expect(parseText(`IMO No: ${vesselImo}`)).toMatchObject({ vesselImo, doubts });
  });
});

describe("containers", () => {
  test.each(["CSQU3054383/ML9540273/40HQ", "CSQU 305438-3", "CSQU 305 438/3"])(
    "%s is one container",
    (text) => {
      expect(parseText(text).containers).toEqual(["CSQU3054383"]);
    },
  );

  test("a rider adds its containers, each once", () => {
    const { containers } = parseBillOfLading([
      drawPage("CSQU3054383"),
      drawPage("CSQU3054383\nTQLU3657988"),
    ]);
    expect(containers).toEqual(["CSQU3054383", "TQLU3657988"]);
  });

  test("a seal with the shape of a container number is left out", () => {
    expect(parseText("CSQU3054383 / WHLU4471902").containers).toEqual(["CSQU3054383"]);
  });

  test("a wrong check digit is kept and doubted", () => {
    expect(parseText("CSQU3054384")).toMatchObject({
      containers: ["CSQU3054384"],
      doubts: ["containers.0"],
    });
  });

  test("recognised lookalikes are repaired by position", () => {
    expect(parseBillOfLading([drawPage("C5QU30S4383", "ocr")]).containers).toEqual(["CSQU3054383"]);
  });
});

describe("dates", () => {
  test.each([
    "2026-03-18",
    "18.03.26",
    "03/18/2026",
    "18-Mar-2026",
    "18MAR26",
    "MAR.18,2026",
    "March 18th, 2026",
    "18 de marzo de 2026",
    "2026年3月18日",
  ])("%s is 18 March", (text) => {
    expect(parseText(`Shipped on board: ${text}`)).toMatchObject({ etd: "2026-03-18", doubts: [] });
  });

  test("another date settles the order of day and month", () => {
    expect(parseText("ETD: 07/11/2026    ETA: 08/21/2026")).toMatchObject({
      etd: "2026-07-11",
      doubts: [],
    });
  });

  test("an ambiguous date is read day first, and doubted", () => {
    expect(parseText("ETD: 07/11/2026")).toMatchObject({ etd: "2026-11-07", doubts: ["etd"] });
  });

  test("a date that does not exist is not read", () => {
    expect(parseText("ETD: 31 APR 2026").etd).toBeNull();
  });
});

test.each([
  ["TELEX RELEASE", true],
  ["** SURRENDERED **", true],
  ["One original must be surrendered in exchange for the goods", false],
  ["Original bill or telex release required", false],
  ["Telex release:   No", false],
])("%s gives telexRelease %s", (text, expected) => {
  expect(parseText(text).telexRelease).toBe(expected);
});

describe("less usual wording", () => {
  test.each([
    "Navire : CAP SPARTEL - VOY N° 2619",
    "Nave: M/N CAP SPARTEL V.2619",
    "2nd carrier / voyage: CAP SPARTEL / 2619",
  ])("%s names the vessel and the voyage", (text) => {
    expect(parseText(text)).toMatchObject({ vesselName: "CAP SPARTEL", voyage: "2619" });
  });

  test("a sentence gives the ports and the arrival", () => {
    const draft = parseText(
      "Shipped on 14 June 2026 from Santos to Le Havre, and expected on 6 July 2026.",
    );
    expect(draft).toMatchObject({
      portLoading: "Santos",
      portDischarge: "Le Havre",
      eta: "2026-07-06",
    });
  });

  test("an on-board notation can span the page", () => {
    const draft = parseText(`
      Laden on Board the Vessel
      Vessel    HAKUCHO MARU             Date    OCT. 28, 2026
    `);
    expect(draft.etd).toBe("2026-10-28");
  });
});

test("a container number can touch its size", () => {
  expect(parseText("SEGU777722340'HQ FCL/FCL").containers).toEqual(["SEGU7777223"]);
});

describe("route", () => {
  test.each(["KAIYO BRIDGE 118W PANAMA", "SELA2698582 KAIYO BRIDGE / 118W"])(
    "the vessel and the voyage are cut out of %s",
    (line) => {
      const draft = parseText(`Vessel / Voy. No. / Flag\n${line}`);
      expect(draft).toMatchObject({ vesselName: "KAIYO BRIDGE", voyage: "118W" });
    },
  );

  test("a letter gives it in a sentence", () => {
    const draft = parseText(
      "Your goods were shipped on MV INDUS STAR Voy. 021W from KARACHI to LE HAVRE on March 18, 2026.",
    );
    expect(draft).toMatchObject({ vesselName: "INDUS STAR", portLoading: "KARACHI" });
  });

  test.each([
    ["Load", "Disch."],
    ["Port of Lading", "Port of Unlading"],
  ])("%s and %s head the ports", (loadingLabel, dischargeLabel) => {
    const draft = parseText(`
      ${loadingLabel.padEnd(20)}${dischargeLabel}
      XIAMEN              FELIXSTOWE
    `);
    expect(draft).toMatchObject({ portLoading: "XIAMEN", portDischarge: "FELIXSTOWE" });
  });
});

test("a Spanish on-board notation gives the departure", () => {
  expect(parseText("Embarcado el 14 de mayo de 2026").etd).toBe("2026-05-14");
});
