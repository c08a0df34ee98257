import { z } from "zod";
import { LIMITS } from "../limits";
import { ContainerFields, ContainerNumber } from "./containers";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { CalendarDateInput, Code, Id, optional, Saved } from "./fields";

const VoyageFields = ContainerFields.pick({
  vesselName: true,
  vesselImo: true,
  voyage: true,
  portLoading: true,
  portDischarge: true,
  etd: true,
});

export const BillOfLadingFields = VoyageFields.extend({
  number: optional(Code),
  /** Groupage has one entry, which may have no number. */
  containers: z
    .array(z.object({ number: optional(ContainerNumber) }))
    .min(1)
    .max(LIMITS.documentLineCount),
  /** The entry of `containers` that `importId` or `containerId` refers to. */
  targetIndex: z.int().min(0).max(LIMITS.documentLineCount).default(0),
  eta: optional(CalendarDateInput),
  /** "typed" when the document prints no ETA. */
  etaSource: z.enum(["document", "typed"]).default("document"),
  isTelexReleased: z.boolean().default(false),
});

export const billOfLadingEndpoints = defineEndpoints({
  applyBillOfLading: {
    summary: "Fill or create the containers of a bill of lading, and move their imports forward.",
    method: "POST",
    path: "/api/bills-of-lading",
    access: ANY_MEMBER,
    input: BillOfLadingFields.extend({
      fileKey: optional(Id),
      /** Goes in the target container, unless it is split over several. */
      importId: optional(Id),
      /** Becomes the target container, unless its own number is listed. */
      containerId: optional(Id),
    }),
    output: Saved,
  },
});
