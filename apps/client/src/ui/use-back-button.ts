import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Takes over Android's back button. Of several handlers, the one enabled last gets the press. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
