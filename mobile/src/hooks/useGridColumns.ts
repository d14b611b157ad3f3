import { useWindowDimensions } from 'react-native';

export function useGridColumns(): number {
  const { width } = useWindowDimensions();
  return width >= 1024 ? 4 : width >= 768 ? 3 : 2;
}
