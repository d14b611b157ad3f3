import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** In a browser, expo-camera would fetch its barcode decoder from another host. */
export const ScanView = (): ReactNode => <Redirect href="/search" />;
