import { expect } from "vitest";
import { test } from "./support/api-test";
import { addStore } from "./support/builders";
import { addLogo, drawPng, setLegalDetails } from "./support/sales-builders";

test("a store's identifiers are kept without separators", async ({ api }) => {
  const id = await addStore(api, { siret: "123 456 782 00010", vatNumber: "fr 11.123456782" });
  expect(await api.getStore({ id })).toMatchObject({
    siret: "12345678200010",
    vatNumber: "FR11123456782",
  });
});

test.for([
  [{ siret: "12345678200011" }, { siret: { code: "invalid_siret" } }],
  [{ vatNumber: "FR12123456782" }, { vatNumber: { code: "invalid_vat_number" } }],
  [{ vatNumber: "DE12345678" }, { vatNumber: { code: "invalid_vat_number" } }],
  [{ vatNumber: "UK123456789" }, { vatNumber: { code: "invalid_vat_number" } }],
  [{ vatTreatment: "intra_eu" }, { vatNumber: { code: "required" } }],
])("a store with %o is refused", async ([changes, fields], { api }) => {
  await expect(addStore(api, changes)).rejects.toMatchObject({ fields });
});

test("a mistyped IBAN is refused", async ({ api }) => {
  await expect(setLegalDetails(api, { iban: "FR7630006000011234567890188" })).rejects.toMatchObject(
    {
      fields: { iban: { code: "invalid_iban" } },
    },
  );
});

test.for([
  ["truncated", drawPng(200).slice(0, 120)],
  ["too large", drawPng(1201)],
])("a logo that is %s is refused", async ([, bytes], { api }) => {
  const logoFileKey = await addLogo(api, bytes);
  await expect(setLegalDetails(api, { logoFileKey })).rejects.toThrow("unprintable_logo");
});
