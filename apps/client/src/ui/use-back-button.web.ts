/** A browser's back button works through its history. */
export function useBackButton(_isEnabled: boolean, _onPress: () => void): void {}
