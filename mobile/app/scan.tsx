export { ScanView as default } from '@/components/search/ScanView';
