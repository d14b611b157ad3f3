import type { ReactNode } from 'react';
import { Bone, Bones } from '@/components/ui/Bone';

/** `whole` where not even a tile has told the title and price. */
export function ProductBones({ whole }: { whole: boolean }): ReactNode {
  return (
    <Bones className="gap-3">
      {whole && (
        <>
          <Bone className="h-6 w-4/5" />
          <Bone className="h-9 w-2/5" />
        </>
      )}
      <Bone className="h-16 w-full" />
      <Bone className="h-24 w-full" />
    </Bones>
  );
}
