import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { runAction, type Action } from "./action";
import { IconButton } from "./button";
import { Dialog } from "./dialog";
import { EllipsisIcon } from "./icons";
import { OptionRow } from "./option-row";
import { Stack } from "./stack";

export function ActionMenu({ actions }: { actions: readonly Action[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) return null;

  function chooseAction(action: Action): void {
    setIsOpen(false);
    void runAction(action.onPress);
  }

  return (
    <>
      <IconButton
        label={t("common.moreActions")}
        icon={EllipsisIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t("common.moreActions")} onClose={() => setIsOpen(false)}>
          <Stack>
            {actions.map((action) => (
              <OptionRow
                key={action.label}
                label={action.label}
                detail={action.disabledReason}
                icon={action.icon}
                color={action.isDestructive ? "danger" : "text"}
                isDisabled={action.disabledReason !== undefined}
                onPress={() => chooseAction(action)}
              />
            ))}
          </Stack>
        </Dialog>
      )}
    </>
  );
}
