import { i18n } from "@iom/core/locales/i18n";
import { useEffect, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { restoreLanguage } from "./data/language";
import { useFontsReady } from "./platform/fonts";
import { Root } from "./root";
import { ConfirmProvider } from "./ui/confirm";
import { ErrorBoundary } from "./ui/error-boundary";
import { SafeArea } from "./ui/safe-area";
import { Stack } from "./ui/stack";
import { SPACE, ThemeContext, useDeviceTheme } from "./ui/theme";
import { ToastHost } from "./ui/toast-host";

function FailedApp({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack role="main" grow justify="center" style={{ padding: SPACE.xl }}>
      {children}
    </Stack>
  );
}

export function App(): ReactNode {
  const theme = useDeviceTheme();
  const areFontsReady = useFontsReady();
  const [isLanguageReady, setIsLanguageReady] = useState(false);
  useEffect(() => void restoreLanguage().finally(() => setIsLanguageReady(true)), []);

  if (!areFontsReady || !isLanguageReady) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
          <SafeArea>
            <ErrorBoundary frame={FailedApp}>
              <ConfirmProvider>
                <Root />
              </ConfirmProvider>
              <ToastHost />
            </ErrorBoundary>
          </SafeArea>
        </SafeAreaProvider>
      </ThemeContext>
    </I18nextProvider>
  );
}
