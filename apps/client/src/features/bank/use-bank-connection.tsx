import type { BankConnection } from "@iom/core/contract/bank-connection";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useQuery, type Query } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { OptionalAction } from "../../ui/action";
import { LandmarkIcon, RefreshCwIcon } from "../../ui/icons";
import { ConnectDialog } from "./connect-dialog";
import { useJobPolling } from "./use-job-polling";

export interface ConnectionControls {
  query: Query<BankConnection>;
  /** Offered while there are no credentials, or the bank refuses them. */
  connectAction: OptionalAction;
  syncAction: OptionalAction;
  dialog: ReactNode;
}

export function useBankConnection(): ConnectionControls {
  const { t } = useTranslation();
  const [isConnecting, setIsConnecting] = useState(false);
  const connectDisabledReason = useDisabledReason("connectBank");
  const syncDisabledReason = useDisabledReason("syncBank");
  const query = useQuery("getBankConnection", {});
  const { provider, status } = query.data ?? {};
  useJobPolling(status === "syncing");
  if (!provider) return { query, connectAction: null, syncAction: null, dialog: null };

  const needsCredentials = status === null || status === "refused";
  return {
    query,
    connectAction: needsCredentials && {
      label: status ? t("bank.connection.reconnect") : t("bank.connection.connect", provider),
      icon: LandmarkIcon,
      onPress: () => setIsConnecting(true),
      disabledReason: connectDisabledReason,
    },
    syncAction: !needsCredentials && {
      label: t("bank.connection.sync"),
      icon: RefreshCwIcon,
      onPress: () => writes.syncBank({}),
      disabledReason: syncDisabledReason,
    },
    dialog: isConnecting && (
      <ConnectDialog provider={provider} onClose={() => setIsConnecting(false)} />
    ),
  };
}
