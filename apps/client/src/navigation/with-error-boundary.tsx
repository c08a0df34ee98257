import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorBoundary } from "../ui/error-boundary";
import { Screen } from "../ui/screen";

function FailedScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t("common.crash.title")}>{children}</Screen>;
}

/** Confines a rendering error to its screen: the back button, tabs and sidebar keep working. */
export function withErrorBoundary(Content: ComponentType): ComponentType {
  return function ScreenWithBoundary(props) {
    return (
      <ErrorBoundary frame={FailedScreen}>
        <Content {...props} />
      </ErrorBoundary>
    );
  };
}
