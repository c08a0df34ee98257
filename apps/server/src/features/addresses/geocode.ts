import type { Pin } from "@iom/core/contract/addresses";
import type { Coordinates } from "@iom/core/contract/maps";
import type { PostalAddress } from "@iom/core/rules/postal-address";
import { sql } from "kysely";
import type { Context } from "../../context";
import { mapInTimeSlices } from "../../time-slices";
import { parseStreet, toTownKey } from "./address-text";
import { findTown, loadNamesakes } from "./towns";

/** The only country that has street data. */
const STREET_COUNTRY = "FR";

interface StreetQuery extends ReturnType<typeof parseStreet> {
  index: number;
  postalCode: string | undefined;
  townKey: string;
}

async function findStreetPins(
  ctx: Context,
  queries: readonly StreetQuery[],
): Promise<Map<number, Pin>> {
  const { rows } = await sql<Pin & { index: number }>`
    select query.index, lat, lng, case when is_exact then 'street' else 'town' end as precision
    from json_to_recordset(${JSON.stringify(queries)})
        query (index int, "postalCode" text, "townKey" text, "nameKey" text, number int, suffix text),
      find_street_address("postalCode", "townKey", "nameKey", number, suffix)
  `.execute(ctx.db);
  return new Map(rows.map(({ index, ...pin }) => [index, pin]));
}

/** The pin of each address: its door if the street data has it, else its town, else null. */
export async function geocodeAddresses(
  ctx: Context,
  addresses: readonly PostalAddress[],
  near: Coordinates | null,
): Promise<(Pin | null)[]> {
  const keyedAddresses = await mapInTimeSlices(
    addresses,
    ({ street, postalCode, city, country }) => ({
      street,
      postalCode,
      country,
      townKey: toTownKey(city),
    }),
  );
  const listNamesakes = await loadNamesakes(keyedAddresses);
  const queries = await mapInTimeSlices(keyedAddresses, (address, index) => {
    const { street, country, townKey } = address;
    const postalCode = address.postalCode?.replace(/\D/g, "") || null;
    const town = findTown(listNamesakes(address), { postalCode, near });
    return {
      index,
      country,
      town,
      townKey,
      postalCode: postalCode ?? town?.postalPrefix,
      ...parseStreet(street),
    };
  });
  const streetPins = await findStreetPins(
    ctx,
    queries.filter((query) => query.country === STREET_COUNTRY),
  );
  return queries.map(
    ({ index, town }) =>
      streetPins.get(index) ?? (town && { lat: town.lat, lng: town.lng, precision: "town" }),
  );
}
