export { Organizations as default } from '@/features/account/Organizations';
