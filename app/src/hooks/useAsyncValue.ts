import { useEffect, useEffectEvent, useState } from 'react';

export interface AsyncValue<Value> {
  value?: Value;
  error?: unknown;
  reload(): void;
}

/** Calls `load` whenever `key` changes. `value` and `error` are both undefined while it is loading. */
export function useAsyncValue<Value>(key: string, load: () => Promise<Value>): AsyncValue<Value> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ requestKey: string; value?: Value; error?: unknown }>();
  const requestKey = `${attemptCount}/${key}`;
  const loadValue = useEffectEvent(load);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ requestKey, value }),
      (error: unknown) => isCurrent && setResult({ requestKey, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [requestKey]);

  return { ...(result?.requestKey === requestKey && result), reload: () => setAttemptCount(attemptCount + 1) };
}
