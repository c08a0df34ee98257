import AsyncStorage from "@react-native-async-storage/async-storage";

export async function readValue<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? "null") as Value | null;
}

export function writeValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function deleteValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export function listKeys(): Promise<readonly string[]> {
  return AsyncStorage.getAllKeys();
}
