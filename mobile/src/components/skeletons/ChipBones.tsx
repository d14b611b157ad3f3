import type { ReactNode } from 'react';
import { Bone } from '@/components/ui/Bone';

/** They don't pulse or speak: the skeleton of the list under them does. */
export const ChipBones = (): ReactNode => (
  <>
    <Bone className="h-9 w-24 rounded-md" />
    <Bone className="h-9 w-28 rounded-md" />
    <Bone className="h-9 w-20 rounded-md" />
  </>
);
