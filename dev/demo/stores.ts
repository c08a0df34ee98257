import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";

const STORES = [
  ["La Table d’Oberkampf", "88 rue Oberkampf", "75011", "Paris", "Inès Marchal"],
  ["Bazar des Batignolles", "31 rue des Batignolles", "75017", "Paris", "Hugo Perrin"],
  ["Maison Daguerre", "19 rue Daguerre", "75014", "Paris", "Awa Diallo"],
  ["Droguerie du Marché", "12 rue du Midi", "94300", "Vincennes", "Paul Nguyen"],
  ["Côté Cuisine", "54 rue de Paris", "93100", "Montreuil", "Sofia Benali"],
  ["Au Bon Ménage", "7 rue Hoche", "93500", "Pantin", "Marc Lefort"],
] as const;

/** Invented, with valid check digits, in the order of the stores. */
const SIRETS = [
  "00000010900017",
  "00000011700010",
  "00000012500013",
  "00000013300017",
  "00000014100010",
  "00000015800014",
];

export async function createStores(api: ApiClient): Promise<string[]> {
  const keyAccounts = await api.createPriceList({
    id: randomUUID(),
    name: "Grands comptes",
    markupPct: "45",
  });

  const storeIds = [];
  for (const [index, [name, street, postalCode, city, contactName]] of STORES.entries()) {
    const { id } = await api.createStore({
      id: randomUUID(),
      name,
      street,
      postalCode,
      city,
      contactName,
      country: "FR",
      email: `magasin${index + 1}@example.com`,
      // A range that the French regulator reserves for fiction.
      phone: `01 99 00 12 3${index}`,
      language: "fr",
      siret: SIRETS[index],
      paymentTermDays: index === 3 ? 15 : 30,
      priceListId: index < 2 ? keyAccounts.id : null,
    });
    storeIds.push(id);
  }

  const exemptStore = await api.createStore({
    id: randomUUID(),
    name: "The Kitchen Corner",
    legalName: "Kitchen Corner BV",
    street: "Kloosterstraat 40",
    postalCode: "2000",
    city: "Antwerpen",
    country: "BE",
    contactName: "Lotte Peeters",
    email: "lotte@example.com",
    billingEmail: "accounts@example.com",
    language: "en",
    vatNumber: "BE0000000097",
    vatTreatment: "intra_eu",
    paymentTermDays: 30,
    isEndOfMonthTerm: true,
  });
  return [...storeIds, exemptStore.id];
}
