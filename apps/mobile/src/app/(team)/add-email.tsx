export { AddEmail as default } from '@/features/account/SignIn';
