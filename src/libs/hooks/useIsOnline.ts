import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/network.slice';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
