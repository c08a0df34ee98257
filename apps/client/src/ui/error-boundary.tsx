import { i18n } from "@iom/core/locales/i18n";
import { Component, type ComponentType, type ReactNode } from "react";
import { reportError } from "../platform/crash-reports";
import { reloadPage } from "../platform/page";
import { EmptyState } from "./empty-state";
import { CircleAlertIcon } from "./icons";

interface ErrorBoundaryProps {
  /** Wraps the message that replaces `children`. */
  frame: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Reports an error thrown while rendering `children`, and offers to mount them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  private readonly retryRender = (): void => {
    // In a browser, a chunk that failed to load stays failed until the page reloads.
    reloadPage();
    this.setState({ hasFailed: false });
  };

  override render(): ReactNode {
    const { frame: Frame, children } = this.props;
    if (!this.state.hasFailed) return children;
    return (
      <Frame>
        <EmptyState
          icon={CircleAlertIcon}
          title={i18n.t("common.crash.message")}
          hint={i18n.t("common.crash.hint")}
          primaryAction={{ label: i18n.t("common.retry"), onPress: this.retryRender }}
        />
      </Frame>
    );
  }
}
