export { NotHere as default } from '@/shared/NotHere';
