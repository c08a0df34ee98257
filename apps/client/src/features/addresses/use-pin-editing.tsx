import { useState, type ReactNode } from "react";
import { PinDialog } from "./pin-dialog";

interface PinEditing {
  /** Null is the depot. */
  open: (storeId: string | null) => void;
  dialog: ReactNode;
}

export function usePinEditing(): PinEditing {
  const [target, setTarget] = useState<{ storeId: string | null } | null>(null);
  return {
    open: (storeId) => setTarget({ storeId }),
    dialog: target && <PinDialog {...target} onClose={() => setTarget(null)} />,
  };
}
