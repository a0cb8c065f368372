export { Project as default } from '@/features/home/Project';
