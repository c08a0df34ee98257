export const OWNER_SCREENS = {
  invoice: "Invoice",
  import: "Import",
  container: "Container",
} as const;
