import { useCallback, useEffect, useState } from 'react';
import { useAccount } from '../auth/session';
import { usePlatform } from '../platform/services';
import { readJson } from '../platform/storage';

export interface Draft<Value> {
  isLoaded: boolean;
  value: Value | null;
  /** Null deletes the draft. Rejects if it could not be stored. */
  setValue(value: Value | null): Promise<void>;
}

/** Unsent work of the signed-in user. Like the queue, it survives a restart and a sign-out. */
export function useDraft<Value>(name: string): Draft<Value> {
  const { storage } = usePlatform();
  const key = `draft:v1:${useAccount().id}:${name}`;
  const [loaded, setLoaded] = useState<{ key: string; value: Value | null }>();

  useEffect(() => {
    readJson<Value>(storage, key).then(value => setLoaded({ key, value }));
  }, [storage, key]);

  const setValue = useCallback(
    (value: Value | null) => {
      setLoaded({ key, value });
      return value === null
        ? storage.removeMany([key])
        : storage.setItem(key, JSON.stringify(value));
    },
    [storage, key],
  );

  const isLoaded = loaded?.key === key;
  return { isLoaded, value: isLoaded ? loaded.value : null, setValue };
}
