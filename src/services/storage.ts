import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StoredValue<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** A JSON value in unencrypted device storage. Secrets belong in `SecureStorage`. */
export function createStoredValue<Value>(key: string): StoredValue<Value> {
  return {
    async read() {
      const json = await AsyncStorage.getItem(key);
      return json === null ? null : (JSON.parse(json) as Value);
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}

/** Removes every value whose key has `userId` as one of its colon-separated segments. */
export async function removeUserValues(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(keys.filter((key) => key.split(':').includes(userId)));
}
