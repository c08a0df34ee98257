import { describeAccess } from "@iom/core/locales/describe-access";
import { exportFiles } from "@iom/core/locales/export-files";
import type { ColumnsByList } from "../list-declaration";

export const companyColumns = {
  getTeam: [
    { field: "email" },
    { field: "role", getCell: ({ role }, { t }) => t(`team.roles.${role}`) },
    { field: "rights", getCell: (row, { t }) => describeAccess(row, t) },
    {
      field: "status",
      getCell: ({ status }, { language }) => exportFiles[language].memberStatuses[status],
    },
    { field: "joinedAt", type: "dateTime" },
    { field: "expiresAt", type: "dateTime" },
    { field: "name" },
  ],
  listRates: [
    { field: "currency" },
    {
      field: "reference",
      heading: "fxRate",
      type: "number",
      getCell: ({ reference }) => reference?.rate ?? null,
    },
    {
      field: "reference",
      heading: "date",
      type: "date",
      getCell: ({ reference }) => reference?.date ?? null,
    },
    {
      field: "reference",
      heading: "source",
      getCell: ({ reference }, { t }) => reference && t(`rates.source.${reference.source}`),
    },
    {
      field: "reference",
      heading: "status",
      getCell({ reference }, { t }) {
        if (!reference) return t("rates.missing");
        return t(reference.isStale ? "rates.stale" : "rates.current");
      },
    },
    { field: "isUsed" },
  ],
} satisfies Partial<ColumnsByList>;
