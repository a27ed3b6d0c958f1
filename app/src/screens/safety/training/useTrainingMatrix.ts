import { useRecords } from '@/hooks/useRecords';
import { buildTrainingMatrix, type TrainingMatrix } from '@soleboard/core/safety/training';
import { useMemo } from 'react';

export function useTrainingMatrix(): TrainingMatrix {
  const users = useRecords('users');
  const trainingRecords = useRecords('trainingRecords');
  return useMemo(() => buildTrainingMatrix(users, trainingRecords), [users, trainingRecords]);
}
