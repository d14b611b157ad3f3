import type { ReactNode } from 'react';
import { ProductEditor } from '@/components/listing/ProductEditor';

export default function NewProductScreen(): ReactNode {
  return <ProductEditor />;
}
