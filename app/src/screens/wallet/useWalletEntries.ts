import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { listWalletEntries, type WalletEntry } from '@soleboard/core/wallet/entries';
import { useMemo } from 'react';

export function useWalletEntries(): WalletEntry[] {
  const walletItems = useRecords('walletItems');
  const trainingRecords = useRecords('trainingRecords');
  const users = useRecords('users');
  const today = useToday();
  return useMemo(
    () => listWalletEntries({ walletItems, trainingRecords, users }, today),
    [walletItems, trainingRecords, users, today],
  );
}
