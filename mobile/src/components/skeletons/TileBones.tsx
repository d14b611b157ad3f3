import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Bone, Bones } from '@/components/ui/Bone';
import { useGridColumns } from '@/hooks/useGridColumns';

export const TileBones = memo(function TileBones({ rows = 3 }: { rows?: number }): ReactNode {
  const columns = useGridColumns();
  return (
    <Bones className="gap-3">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="flex-row gap-3">
          {Array.from({ length: columns }, (_, column) => (
            <View key={column} className="flex-1 border border-hairline">
              <Bone className={columns === 1 ? 'h-36' : 'aspect-square w-full'} />
              <View className="gap-2 p-3">
                <Bone className="h-3 w-11/12" />
                <Bone className="h-3 w-3/5" />
                <Bone className="mt-1 h-5 w-2/5" />
                <Bone className="h-3 w-4/5" />
              </View>
            </View>
          ))}
        </View>
      ))}
    </Bones>
  );
});
