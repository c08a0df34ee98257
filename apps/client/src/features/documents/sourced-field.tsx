import { createContext, use, useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";
import { FieldMarkerContext } from "../../ui/form/field";
import { EvidenceStore } from "./evidence-store";

export const EvidenceContext = createContext(new EvidenceStore());

/** Shows where the field inside it was read, and marks it while it is doubtful. */
export function SourcedField({
  fieldId,
  children,
  ...props
}: ViewProps & { fieldId: string }): ReactNode {
  const { t } = useTranslation();
  const evidence = use(EvidenceContext);
  const { subscribe, getValue } = evidence.doubtfulIds;
  const isDoubtful = useSyncExternalStore(subscribe, () => getValue().includes(fieldId));
  const showField = (): void => evidence.showField(fieldId);

  // Pickers take no focus on phones, hence the touch handler.
  return (
    <View {...props} onFocus={showField} onTouchEnd={showField}>
      <FieldMarkerContext value={isDoubtful ? t("documents.doubtful") : null}>
        {children}
      </FieldMarkerContext>
    </View>
  );
}
