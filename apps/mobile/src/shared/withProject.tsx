import type { Project } from '@obt/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTeam } from '@/data';
import { Loading } from '@/ui';
import { NotHere } from './NotHere';

/** Loads the project that the route names, for a screen that shows it. */
export function withProject(Shown: ComponentType<{ project: Project }>) {
  return function WithProject() {
    const { projectId } = useLocalSearchParams<{ projectId: string }>();
    const team = useTeam();
    const project = team?.projects.find(({ id }) => id === projectId);
    if (!team) return <Loading />;
    return project ? <Shown key={projectId} project={project} /> : <NotHere />;
  };
}
