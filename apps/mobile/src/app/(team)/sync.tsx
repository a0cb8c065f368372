export { SyncDetails as default } from '@/features/settings/SyncDetails';
