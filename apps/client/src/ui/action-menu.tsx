import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutRectangle } from "react-native";
import { runAction, type Action } from "./action";
import { IconButton } from "./button";
import { Dialog } from "./dialog";
import { EllipsisIcon } from "./icons";
import { OptionRow } from "./option-row";
import { Popover } from "./popover";
import { Stack } from "./stack";
import { useTheme } from "./theme";

interface ActionMenuProps {
  actions: readonly Action[];
  /** Names the row that the actions apply to, which the sheet may cover. */
  title?: string;
}

/** A sheet on phones, and a panel against its button on wide screens. */
export function ActionMenu({ actions, title }: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const buttonRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);
  if (actions.length === 0) return null;

  function openMenu(): void {
    setIsOpen(true);
    buttonRef.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }

  function closeMenu(): void {
    setIsOpen(false);
    setAnchor(null);
  }

  function chooseAction(action: Action): void {
    closeMenu();
    void runAction(action.onPress);
  }

  const label = t("common.moreActions");
  const rows = (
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
  );
  return (
    <>
      <View ref={buttonRef}>
        <IconButton label={label} icon={EllipsisIcon} onPress={openMenu} />
      </View>
      {isOpen && !isWide && (
        <Dialog title={title ?? label} onClose={closeMenu}>
          {rows}
        </Dialog>
      )}
      {isOpen && isWide && anchor && (
        <Popover label={label} anchor={anchor} onClose={closeMenu}>
          {rows}
        </Popover>
      )}
    </>
  );
}
