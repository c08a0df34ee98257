import type { Permission } from "./permissions";

const IMAGE_TYPES = ["image/jpeg", "image/png", "image/webp"];

export const DOCUMENT_TYPES = [
  ...IMAGE_TYPES,
  "application/pdf",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "application/vnd.ms-excel",
];

interface FilePolicy {
  contentTypes: readonly string[];
  read: readonly Permission[];
  write: readonly Permission[];
}

export const FILE_KINDS = {
  proforma: { contentTypes: DOCUMENT_TYPES, read: ["purchasePrices"], write: ["purchasePrices"] },
  shipping_document: { contentTypes: DOCUMENT_TYPES, read: [], write: [] },
  bill: { contentTypes: DOCUMENT_TYPES, read: ["costs"], write: ["costs"] },
  proof: { contentTypes: DOCUMENT_TYPES, read: ["cash"], write: ["cash"] },
  factory_photo: { contentTypes: IMAGE_TYPES, read: [], write: [] },
  product_photo: { contentTypes: IMAGE_TYPES, read: [], write: ["stock"] },
  logo: { contentTypes: ["image/jpeg", "image/png"], read: [], write: ["owner"] },
  signature: { contentTypes: IMAGE_TYPES, read: [], write: ["sell"] },
} satisfies Record<string, FilePolicy>;

export type FileKind = keyof typeof FILE_KINDS;

export const FILE_KIND_NAMES = Object.keys(FILE_KINDS) as FileKind[];
