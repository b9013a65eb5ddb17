import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** A tab stays mounted, so coming back to it is when figures that have gone stale are fetched anew. */
export function useRefreshOnReturn(queryKey: QueryKey): void {
  const navigation = useNavigation();
  const client = useQueryClient();
  const refresh = useEffectEvent(() => void client.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false }));
  useEffect(() => navigation.addListener('focus', () => refresh()), [navigation]);
}
