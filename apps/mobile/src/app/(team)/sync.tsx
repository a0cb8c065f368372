export { SyncDetails as default } from '@/features/sync/SyncDetails';
