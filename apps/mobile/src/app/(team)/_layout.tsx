export { Failure as ErrorBoundary } from '@/features/shell/AppShell';
export { TeamShell as default } from '@/features/shell/TeamShell';
