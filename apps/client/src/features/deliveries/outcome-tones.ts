import type { StopOutcome } from "@iom/core/lifecycles/round-lifecycle";
import type { Tone } from "../../ui/theme";

export const OUTCOME_TONES: Record<StopOutcome, Tone> = {
  delivered: "success",
  partly_delivered: "warning",
  refused: "danger",
  closed: "danger",
  skipped: "warning",
};
