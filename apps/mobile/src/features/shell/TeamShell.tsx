import { Redirect, useSegments } from 'expo-router';
import { useMemo, type ComponentType } from 'react';
import { View } from 'react-native';
import { MembershipContext, usePresence } from '@/data';
import { RecordingOverlay } from '@/shared/audio/RecordingOverlay';
import { HelpButton, InSidePane, Loading, useHasTwoPanes, usePalette } from '@/ui';
import { TeamHelp } from './Help';
import { Screens } from './Screens';

/** The list that stands beside the screens under each first part of an address, and `overview` beside any other. */
type Panes = { overview: ComponentType } & Record<string, ComponentType>;

const PANE_WIDTH = 380;

function SidePane({ panes }: { panes: Panes }) {
  const { line, ground } = usePalette();
  const [, first = '', deeper] = useSegments() as string[];
  const Pane = (deeper && panes[first]) || panes.overview;
  return (
    <View
      role="navigation"
      style={{ width: PANE_WIDTH, borderEndWidth: 1, borderColor: line, backgroundColor: ground }}
    >
      <InSidePane value>
        <Pane />
      </InSidePane>
    </View>
  );
}

/** Lets in only someone who has chosen an organization. */
export function TeamShell({ panes }: { panes: Panes }) {
  const presence = usePresence();
  const hasTwoPanes = useHasTwoPanes();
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
      <HelpButton value={TeamHelp}>
        <RecordingOverlay>
          <View style={{ flex: 1, flexDirection: 'row' }}>
            {hasTwoPanes && <SidePane panes={panes} />}
            <View style={{ flex: 1 }}>
              <Screens />
            </View>
          </View>
        </RecordingOverlay>
      </HelpButton>
    </MembershipContext>
  );
}
