import { createReadStream } from "node:fs";
import { PassThrough, pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { parse } from "csv-parse";
import { fileTypeFromFile } from "file-type";
import { z } from "zod";
import { toNameKey, toSuffixKey, toTownKey } from "./address-text";

export interface BanAddress {
  communeCode: string;
  postalCode: string;
  townKey: string;
  formerTownKey: string;
  nameKey: string;
  number: number;
  suffix: string;
  lat: number;
  lng: number;
}

// A spreadsheet drops leading zeros, and may write decimal commas.
const PaddedCode = z
  .string()
  .trim()
  .regex(/^\w{0,5}$/, "is not a code of 5 characters")
  .transform((code) => code.padStart(5, "0"));
const Degrees = z.string().transform((text) => Number(text.replace(",", ".")));
const Utf8Text = z.string().refine((text) => !text.includes("\ufffd"), "is not UTF-8 text");

/** The columns of adresses-NN.csv that are used. */
const BanRow = z.object({
  numero: z.coerce.number().int().min(0).max(99_999),
  rep: z.string(),
  nom_voie: Utf8Text,
  code_postal: PaddedCode,
  code_insee: PaddedCode,
  nom_commune: Utf8Text,
  nom_ancienne_commune: Utf8Text.default(""),
  lat: Degrees.pipe(z.number().min(-90).max(90)),
  lon: Degrees.pipe(z.number().min(-180).max(180)),
});

function parseRow(record: unknown, lineNumber: number): BanAddress {
  const { data: row, error } = BanRow.safeParse(record);
  if (error) {
    const [issue] = error.issues;
    throw new Error(`line ${lineNumber}, column ${issue?.path.join()}: ${issue?.message}`);
  }
  return {
    communeCode: row.code_insee,
    postalCode: row.code_postal,
    townKey: toTownKey(row.nom_commune),
    formerTownKey: toTownKey(row.nom_ancienne_commune || row.nom_commune),
    nameKey: toNameKey(row.nom_voie),
    number: row.numero,
    suffix: toSuffixKey(row.rep),
    lat: row.lat,
    lng: row.lon,
  };
}

/** Streams the located addresses of a Base Adresse Nationale CSV file, gzipped or not. */
export async function* readBanFile(path: string): AsyncGenerator<BanAddress> {
  const isGzipped = (await fileTypeFromFile(path))?.ext === "gz";
  const records: AsyncIterable<Record<string, string>> = pipeline(
    createReadStream(path),
    isGzipped ? createGunzip() : new PassThrough(),
    parse({ bom: true, columns: true, delimiter: ";", relaxQuotes: true, skipEmptyLines: true }),
    // The loop below receives the error.
    () => {},
  );
  let lineNumber = 1;
  for await (const record of records) {
    lineNumber++;
    if (record.lat !== "" && record.lon !== "") yield parseRow(record, lineNumber);
  }
}
