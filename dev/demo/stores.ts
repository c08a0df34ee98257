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
      paymentTermDays: 30,
      priceListId: index < 2 ? keyAccounts.id : null,
    });
    storeIds.push(id);
  }
  return storeIds;
}
