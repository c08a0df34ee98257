/** react-native-web does not implement the gesture. */
export function usePullToRefresh(): undefined {}
