import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bone, Bones } from '@/components/ui/Bone';

export function RowBones({ rows = 5 }: { rows?: number }): ReactNode {
  return (
    <Bones>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="gap-2 border-b border-hairline py-4">
          <Bone className="h-4 w-3/5" />
          <Bone className="h-3 w-2/5" />
        </View>
      ))}
    </Bones>
  );
}
