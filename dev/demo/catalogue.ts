import { randomUUID } from "node:crypto";
import { sumIntegers } from "@iom/core/collections";
import type { RequestOf } from "@iom/core/contract/api";
import type { ApiClient } from "@iom/core/contract/client";
import type { Currency } from "@iom/core/money/currency";
import { drawPicture } from "./draw-picture";
import { PRODUCT_DRAWINGS } from "./product-drawings";

type ProductRow = [
  sku: string,
  name: string,
  perCarton: number,
  cartonCm3: number,
  price: string,
  cartonCount: number,
];

interface SupplierData {
  name: string;
  country: string;
  currency: Currency;
  accountNumber: string;
  swift: string;
  family: string;
  customs: { tariffCode: string; dutyPct: string };
  products: ProductRow[];
}

const SUPPLIERS = {
  ceramics: {
    name: "Chaozhou Ruitai Ceramics Co., Ltd.",
    country: "CN",
    currency: "USD",
    accountNumber: "7184062935501842",
    swift: "CZRCCNBJ440",
    family: "Art de la table",
    customs: { tariffCode: "6912 00", dutyPct: "5.5" },
    products: [
      ["TAB-101", "Mug en grès 35 cl, sable", 36, 54_000, "0.62", 120],
      ["TAB-102", "Bol en grès 15 cm, céladon", 24, 92_000, "1.15", 80],
      ["TAB-103", "Assiette plate 27 cm", 18, 41_000, "1.38", 110],
      ["TAB-104", "Assiette à dessert 20 cm", 36, 44_000, "0.84", 70],
      ["TAB-105", "Théière en porcelaine 90 cl", 12, 63_000, "3.4", 24],
    ],
  },
  cookware: {
    name: "Yongkang Haoyu Cookware Co., Ltd.",
    country: "CN",
    currency: "USD",
    accountNumber: "3920145877620931",
    swift: "YKRBCNBJ",
    family: "Cuisson",
    customs: { tariffCode: "7323 93", dutyPct: "3.2" },
    products: [
      ["CUI-201", "Poêle antiadhésive 28 cm", 12, 80_000, "3.485", 130],
      ["CUI-202", "Casserole inox 18 cm", 12, 72_000, "4.1", 90],
      ["CUI-203", "Cocotte en fonte 24 cm", 4, 48_000, "13.9", 75],
      ["CUI-204", "Wok en acier 32 cm", 8, 96_000, "5.25", 26],
    ],
  },
  glass: {
    name: "Anadolu Cam Sanayi A.Ş.",
    country: "TR",
    currency: "EUR",
    accountNumber: "TR650006200041700009071234",
    swift: "TGBATRIS",
    family: "Verrerie",
    customs: { tariffCode: "7013 49", dutyPct: "0" },
    products: [
      ["VER-301", "Verre à thé 12 cl, lot de 6", 12, 31_000, "1.92", 90],
      ["VER-302", "Bocal à joint 1 L", 24, 48_000, "0.78", 100],
      ["VER-303", "Carafe 1,2 L", 12, 39_000, "1.64", 60],
    ],
  },
  textile: {
    name: "Karur Looms Pvt. Ltd.",
    country: "IN",
    currency: "USD",
    accountNumber: "50200071638245",
    swift: "KRLBINBB",
    family: "Linge de table",
    customs: { tariffCode: "6302 51", dutyPct: "12" },
    products: [
      ["LIN-401", "Torchon rayé 50 × 70 cm", 120, 58_000, "0.54", 45],
      ["LIN-402", "Nappe en coton 150 × 250 cm", 20, 64_000, "6.2", 50],
      ["LIN-403", "Tablier en toile, écru", 50, 52_000, "2.35", 30],
    ],
  },
} satisfies Record<string, SupplierData>;

export type SupplierKey = keyof typeof SUPPLIERS;

/** What a supplier's usual proforma holds. */
export type UsualOrder = Pick<
  RequestOf<"createImport">,
  "supplierId" | "currency" | "bank" | "lines"
>;

export type Catalogue = Map<string, UsualOrder>;

const CM3_PER_KG = 4500;

/** An EAN-13 in the range that GS1 leaves for in-house use. */
function buildBarcode(sku: string): string {
  const digits = `200418000${sku.slice(-3)}`;
  const weighted = digits
    .split("")
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return `${digits}${(10 - (sumIntegers(weighted) % 10)) % 10}`;
}

async function uploadPicture(api: ApiClient, sku: string, sizePx: number): Promise<string | null> {
  const drawing = PRODUCT_DRAWINGS[sku];
  if (!drawing) return null;
  const { key } = await api.uploadFile({
    key: randomUUID(),
    kind: "product_photo",
    name: `${sku}.jpg`,
    bytes: drawPicture(drawing, sizePx),
  });
  return key;
}

/** Returns the product's line on the supplier's usual proforma. */
async function createProduct(
  api: ApiClient,
  supplier: SupplierData,
  row: ProductRow,
): Promise<UsualOrder["lines"][number]> {
  const [sku, name, unitsPerCarton, cartonCm3, unitPrice, cartonCount] = row;
  const packing = { unitsPerCarton, cartonCm3 };
  const { id: productId } = await api.createProduct({
    id: randomUUID(),
    sku,
    name,
    family: supplier.family,
    vatPct: "20",
    threshold: 12 * unitsPerCarton,
    barcode: buildBarcode(sku),
    photoFileKey: await uploadPicture(api, sku, 1000),
    thumbnailFileKey: await uploadPicture(api, sku, 400),
    cartonKg: (cartonCm3 / CM3_PER_KG).toFixed(1),
    ...supplier.customs,
    ...packing,
  });
  return {
    productId,
    supplierCode: sku.replace(/\D+/, `${supplier.country}-`),
    description: name,
    pricedQty: String(cartonCount * unitsPerCarton),
    unitPrice,
    ...packing,
  };
}

async function createSupplier(api: ApiClient, data: SupplierData): Promise<UsualOrder> {
  const { name, country, currency, accountNumber, swift } = data;
  const account = { accountNumber, swift, beneficiary: name };
  const supplier = await api.createSupplier({ id: randomUUID(), name, country, currency, account });

  const lines = [];
  for (const row of data.products) lines.push(await createProduct(api, data, row));
  return { supplierId: supplier.id, currency, bank: account, lines };
}

export async function createCatalogue(api: ApiClient): Promise<Catalogue> {
  const catalogue: Catalogue = new Map();
  for (const [key, data] of Object.entries(SUPPLIERS))
    catalogue.set(key, await createSupplier(api, data));
  return catalogue;
}
