import { extractSignInToken } from '@soleboard/core/rules/links';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/** Tracks the token of the sign-in link that opened the app. `token` is undefined until the launch URL is known. */
export function useSignInLink(): { token: string | null | undefined; clear(): void } {
  const [token, setToken] = useState<string | null>();
  useEffect(() => {
    const readUrl = (url: string | null | undefined): void => setToken(url ? extractSignInToken(url) : null);
    Linking.getInitialURL().then(readUrl, () => setToken(null));
    const subscription = Linking.addEventListener('url', ({ url }) => readUrl(url));
    return () => subscription.remove();
  }, []);
  return { token, clear: () => setToken(null) };
}
