import { Redirect } from 'expo-router';
import { useMemo } from 'react';
import { MembershipContext, usePresence } from '@/data';
import { RecordingOverlay } from '@/shared/audio/RecordingOverlay';
import { Loading } from '@/ui';
import { Screens } from './AppShell';

/** Lets in only someone who has chosen an organization. */
export function TeamShell() {
  const presence = usePresence();
  const me = useMemo(
    () => presence?.membership && presence.person && { ...presence.membership, person: presence.person },
    [presence],
  );
  if (!presence) return <Loading />;
  if (!presence.person) return <Redirect href={presence.people.length > 0 ? '/people' : '/sign-in'} />;
  if (!me) return <Redirect href="/organizations" />;
  // The key drops every open screen when the phone changes hands.
  return (
    <MembershipContext value={me} key={me.memberId}>
      <RecordingOverlay>
        <Screens />
      </RecordingOverlay>
    </MembershipContext>
  );
}
