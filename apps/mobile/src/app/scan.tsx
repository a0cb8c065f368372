export { Scan as default } from '@/features/account/Scan';
