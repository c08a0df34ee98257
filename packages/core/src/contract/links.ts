import { z } from "zod";
import { LINK_KINDS } from "../links";
import { defineEndpoints } from "./endpoint";
import { ById, Code, CurrencyCode, Id, NoOutput } from "./fields";
import { Download } from "./files";
import { PORTAL_ROUTES } from "./portal-routes";

/** The input of every endpoint that is called through a link extends this. */
export const ByToken = z.object({ token: Code });

export const PortalCompany = z.object({
  companyName: z.string(),
  logoFileKey: Id.nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  currency: CurrencyCode,
  /** The round of a picker's or a driver's link. */
  roundId: Id.nullable(),
});
export type PortalCompany = z.output<typeof PortalCompany>;

export const linkEndpoints = defineEndpoints({
  revokeLink: {
    summary: "Make a link invalid, at once and for good.",
    method: "DELETE",
    path: "/api/links/:id",
    access: ["sell"],
    isOnlineOnly: true,
    input: ById,
    output: NoOutput,
  },
  getPortal: {
    ...PORTAL_ROUTES.getPortal,
    summary: "Get the name, logo and contact details of the company behind a link.",
    access: { linkKinds: LINK_KINDS },
    input: ByToken,
    output: PortalCompany,
  },
  getPortalImage: {
    ...PORTAL_ROUTES.getPortalImage,
    summary: "Download an image that the link's portal shows.",
    access: { linkKinds: LINK_KINDS },
    input: ByToken.extend({ key: Id }),
    output: Download,
  },
});
