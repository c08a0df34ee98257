import { AppError } from "@iom/core/errors";
import { i18n } from "@iom/core/locales/i18n";
import { describeError } from "./describe-error";
import type { IconShape } from "./icon";
import { showToast } from "./toast";

export interface Action {
  label: string;
  icon?: IconShape;
  /** A returned promise makes the button busy, and its failure shows as a toast. */
  onPress: () => unknown;
  /** Disables the action, and says why. */
  disabledReason?: string;
  isDestructive?: boolean;
}

/** Lets callers write `canEdit && editAction`. */
export type OptionalAction = Action | false | null | undefined;

export function listActions(actions: readonly OptionalAction[] = []): Action[] {
  return actions.flatMap((action) => (action ? [action] : []));
}

/** Disabled for lack of a right, as opposed to for now. */
export function isForbidden(action: Action): boolean {
  return action.disabledReason === i18n.t("errors.forbidden");
}

export async function runAction(onPress: () => unknown): Promise<void> {
  try {
    await onPress();
  } catch (error) {
    showToast({ text: describeError(error) });
    if (!(error instanceof AppError)) throw error;
  }
}
