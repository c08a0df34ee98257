import { CASH_CALENDAR_RIGHTS } from "@iom/core/contract/cash-calendar";
import { MentionsByLanguage } from "@iom/core/contract/company";
import { ANY_MEMBER } from "@iom/core/contract/endpoint";
import { FILE_KIND_NAMES, FILE_KINDS } from "@iom/core/file-kinds";
import type { SalesDocKind } from "@iom/core/lifecycles/sales-lifecycle";
import { hasPermissions, type Permission, type Right } from "@iom/core/permissions";
import type { ParseKeys } from "i18next";
import { sql } from "kysely";
import {
  INTERNAL,
  type Column,
  type Row,
  type RowChange,
  type Tables,
  type Verb,
  type View,
} from "../declaration";
import {
  choice,
  country,
  date,
  duration,
  getBaseCurrency,
  money,
  number,
  percent,
  reference,
  restricted,
  text,
  timestamp,
} from "./columns";

export function listReadableFileKinds(granted: readonly Permission[]): string[] {
  return FILE_KIND_NAMES.filter((kind) => hasPermissions(granted, FILE_KINDS[kind].read));
}

function formatMentions(json: string, _: Row, { t }: View): string {
  const languages = Object.values(MentionsByLanguage.parse(JSON.parse(json)));
  const wordings = languages.flatMap((mentions) => Object.values(mentions)).filter(Boolean);
  return wordings.join(" · ") || t("common.none");
}

function formatRights(json: string, _: Row, { t }: View): string {
  const rights = JSON.parse(json) as Right[];
  return rights.map((right) => t(`team.rights.${right}`)).join(", ") || t("common.none");
}

function getMemberVerb({ written, row }: RowChange): Verb | undefined {
  if (written.removed_at) return row.joined_at ? "removed" : "endedInvitation";
  if (written.joined_at) return "joined";
  return written.invited_at ? "invited" : undefined;
}

function getLinkVerb({ written, row }: RowChange): Verb | undefined {
  if (!written.revoked_at) return undefined;
  return row.kind === "catalogue" ? "revoked" : "revokedLink";
}

function declareCashAmount(label: ParseKeys): Column {
  return restricted(CASH_CALENDAR_RIGHTS, money(label, getBaseCurrency));
}

export const companyTables: Tables = {
  companies: {
    title: "navigation.company",
    rights: ANY_MEMBER,
    getName: (row) => row.name,
    getVerb: ({ action }) => (action === "create" ? "setUp" : undefined),
    columns: {
      name: text("company.name"),
      base_currency: text("company.baseCurrency"),
      depot_address: text("company.depotAddress"),
      time_zone: text("company.timeZone"),
      depot_pin_precision: choice("addresses.pin", "addresses.precision"),
      depot_lat: number("audit.fields.latitude"),
      depot_lng: number("audit.fields.longitude"),
      unload_minutes: duration("rounds.unloadMinutes", "minutes"),
      default_vat_pct: percent("company.defaultVat"),
      logo_file_key: reference("company.logo", "files"),
      legal_form: text("company.details.legalForm"),
      share_capital: text("company.details.shareCapital"),
      street: text("company.details.street"),
      postal_code: text("company.details.postalCode"),
      city: text("company.details.city"),
      country: country("common.country"),
      email: text("common.email"),
      phone: text("stores.phone"),
      siret: text("company.details.siret"),
      registry: text("company.details.registry"),
      vat_number: text("company.details.vatNumber"),
      iban: text("company.details.iban"),
      bic: text("company.details.bic"),
      mentions: { label: "company.mentions", format: formatMentions },
      typed_balance: declareCashAmount("cashCalendar.balance"),
      typed_balance_on: restricted(CASH_CALENDAR_RIGHTS, date("cashCalendar.balanceOn")),
      weekly_outgoings: declareCashAmount("cashCalendar.weeklyOutgoings"),
      balance_advance_days: restricted(
        CASH_CALENDAR_RIGHTS,
        number("cashCalendar.balanceAdvanceDays"),
      ),
      freight_per_m3: declareCashAmount("cashCalendar.freightPerM3"),
      customs_per_m3: declareCashAmount("cashCalendar.customsPerM3"),
      fees_per_m3: declareCashAmount("cashCalendar.feesPerM3"),
      is_checklist_dismissed: INTERNAL,
    },
  },
  users: {
    title: "audit.titles.member",
    rights: ["owner"],
    noun: "member",
    // The email, so that the log tells who took which name.
    getName: (row) => row.email,
    getVerb: getMemberVerb,
    columns: {
      name: text("common.name"),
      email: text("common.email"),
      role: choice("audit.fields.role", "team.roles"),
      rights: { label: "team.rightsTitle", format: formatRights },
      language: choice("common.language", "audit.values.language"),
      invited_at: timestamp("audit.fields.invitedAt"),
      joined_at: timestamp("audit.fields.joinedAt"),
      removed_at: timestamp("audit.fields.removedAt"),
      invited_by: INTERNAL,
    },
  },
  links: {
    title: "audit.titles.link",
    rights: ["sell"],
    noun: (row) => (row.kind === "catalogue" ? "catalogueLink" : "link"),
    parents: ["store_id", "round_id"],
    getVerb: getLinkVerb,
    isSideEffect: true,
    columns: {
      kind: choice("audit.fields.type", "audit.values.linkKind"),
      store_id: reference("stores.one", "stores"),
      round_id: reference("rounds.one", "rounds"),
      price_list_id: reference("pricing.one", "price_lists"),
      expires_at: timestamp("audit.fields.expiresAt"),
      revoked_at: timestamp("audit.fields.revokedAt"),
    },
  },
  files: {
    title: "audit.titles.file",
    rights: ANY_MEMBER,
    kindRights: { kind: sql`after ->> 'kind'`, listReadableKinds: listReadableFileKinds },
    noun: "file",
    creationVerb: "uploaded",
    getName: (row) => row.name,
    isSideEffect: true,
    columns: {
      name: text("common.name"),
      kind: choice("audit.fields.type", "audit.values.fileKind"),
      content_type: INTERNAL,
      byte_count: INTERNAL,
      sha256: INTERNAL,
    },
  },
  document_counters: {
    title: "audit.titles.numbering",
    rights: ["owner"],
    noun: "numbering",
    getName: (row, { t }) =>
      t(row.kind === "order" ? "orders.title" : `sales.${row.kind as SalesDocKind}.list`),
    isSideEffect: true,
    columns: {
      prefix: text("audit.fields.prefix"),
      last_number: number("audit.fields.lastNumber"),
      digit_count: number("audit.fields.digitCount"),
      kind: INTERNAL,
    },
  },
};
