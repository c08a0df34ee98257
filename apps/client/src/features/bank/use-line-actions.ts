import type { RequestOf } from "@iom/core/contract/api";
import type { BankLine } from "@iom/core/contract/bank-lines";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import type { OptionalAction } from "../../ui/action";
import { ArchiveIcon, ArchiveRestoreIcon, Undo2Icon } from "../../ui/icons";
import { showWriteOutcome } from "../../ui/show-write-outcome";
import { hasMatches } from "./has-matches";

interface LineActions {
  confirmMatches: (lines: RequestOf<"confirmBankMatches">["lines"]) => Promise<void>;
  /** Each applies to those of `lines` that it can, and is absent when there is none. */
  getSetAsideAction: (lines: readonly BankLine[]) => OptionalAction;
  getBringBackAction: (lines: readonly BankLine[]) => OptionalAction;
  getUndoAction: (line: BankLine) => OptionalAction;
}

function listIds(lines: readonly BankLine[], status: BankLine["status"]): string[] {
  return lines.filter((line) => line.status === status).map((line) => line.id);
}

export function useLineActions(): LineActions {
  const { t } = useTranslation();
  const disabledReason = useDisabledReason("confirmBankMatches");

  return {
    async confirmMatches(lines) {
      showWriteOutcome(await writes.confirmBankMatches({ lines }), {
        text: t("matching.confirmed", { count: lines.length }),
        onUndo: () => writes.undoBankMatches({ lineIds: lines.map((line) => line.id) }),
      });
    },

    getSetAsideAction(lines) {
      const lineIds = listIds(lines, "unmatched");
      if (lineIds.length === 0) return null;
      return {
        label: t(lines.every(hasMatches) ? "matching.setRestAside" : "matching.setAside"),
        icon: ArchiveIcon,
        disabledReason,
        async onPress() {
          showWriteOutcome(await writes.setBankLinesAside({ lineIds, isSetAside: true }), {
            text: t("matching.setAsideCount", { count: lineIds.length }),
            onUndo: () => writes.setBankLinesAside({ lineIds, isSetAside: false }),
          });
        },
      };
    },

    getBringBackAction(lines) {
      const lineIds = listIds(lines, "set_aside");
      if (lineIds.length === 0) return null;
      return {
        label: t("matching.bringBack"),
        icon: ArchiveRestoreIcon,
        disabledReason,
        onPress: () => writes.setBankLinesAside({ lineIds, isSetAside: false }),
      };
    },

    getUndoAction(line) {
      if (!hasMatches(line)) return null;
      return {
        label: t("matching.undo"),
        icon: Undo2Icon,
        disabledReason: line.hasHiddenMatches ? t("errors.forbidden") : disabledReason,
        async onPress() {
          const outcome = await writes.undoBankMatches({ lineIds: [line.id] });
          showWriteOutcome(outcome, { text: t("matching.undone") });
        },
      };
    },
  };
}
