export { Carry as default } from '@/features/sync/Carry';
