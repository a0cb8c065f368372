import type { Permission } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useCan, usePassage } from '@/data';
import { Loading } from '@/ui';
import { NotHere } from './NotHere';

/** Keeps a screen from those whose role doesn't cover it, even if they type its address. */
export function needing(permission: Permission, Shown: ComponentType) {
  return function Guarded() {
    return useCan(permission) ? <Shown /> : <Redirect href="/" />;
  };
}

/** Loads the passage that the route names, for a screen that shows it. */
export function withPassage(Shown: ComponentType<{ view: PassageView }>) {
  return function WithPassage() {
    const { passageId } = useLocalSearchParams<{ passageId: string }>();
    const view = usePassage(passageId);
    if (view === undefined) return <Loading />;
    return view ? <Shown key={passageId} view={view} /> : <NotHere />;
  };
}
