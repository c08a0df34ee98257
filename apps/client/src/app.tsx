import { i18n } from "@iom/core/locales/i18n";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { KeyboardAvoidingView } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { restoreLanguage } from "./data/language";
import { useFontsReady } from "./platform/fonts";
import { Root } from "./root";
import { ConfirmProvider } from "./ui/confirm";
import { ThemeContext, useDeviceTheme } from "./ui/theme";
import { ToastHost } from "./ui/toast-host";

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
          <StatusBar style="auto" />
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <ConfirmProvider>
              <Root />
            </ConfirmProvider>
            <ToastHost />
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </ThemeContext>
    </I18nextProvider>
  );
}
