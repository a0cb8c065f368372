import { Siblings } from '@/features/home/Project';
import { Overview } from '@/features/home/Projects';
import { Progress } from '@/features/progress/Progress';
import { Setup } from '@/features/setup/Setup';
import { TeamShell } from '@/features/shell/TeamShell';
import { Members } from '@/features/team/Members';
import { needing } from '@/shared/guards';

export { Failure as ErrorBoundary } from '@/features/shell/AppShell';

const PANES = {
  overview: Overview,
  passage: Siblings,
  progress: needing('coordinate', Progress),
  members: needing('manage', Members),
  setup: needing('manage', Setup),
};

export default function Layout() {
  return <TeamShell panes={PANES} />;
}
