import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { useNavigator } from "../../navigation/use-navigator";
import { RecordPicker } from "../../ui/form/record-picker";
import { useContainerSource } from "../containers/use-container-source";

/** Puts an import in an existing container, or in a new one. */
export function ContainerPicker({
  importId,
  onClose,
}: {
  importId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const source = useContainerSource();
  return (
    <RecordPicker
      title={t("imports.putInContainer")}
      {...source}
      creation={{
        label: t("containers.new"),
        onPress: () => navigator.open({ screen: "NewContainer", params: { importId } }),
      }}
      onSelect={(container) => writes.assignContainer({ id: importId, containerId: container.id })}
      onClose={onClose}
    />
  );
}
