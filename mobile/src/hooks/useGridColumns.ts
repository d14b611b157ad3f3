import { useWindowDimensions } from 'react-native';
import { NARROWEST_COLUMN, useTextRoom } from './useTextRoom';

export function useGridColumns(): number {
  const { width } = useWindowDimensions();
  const fitting = Math.floor(useTextRoom() / NARROWEST_COLUMN);
  return Math.max(1, Math.min(fitting, width >= 1024 ? 4 : width >= 768 ? 3 : 2));
}
