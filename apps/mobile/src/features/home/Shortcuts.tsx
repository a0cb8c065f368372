import { can } from '@obt/rules';
import { router } from 'expo-router';
import { useMe } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Pebble, Row, space, Tap, Text, useStoneStyle } from '@/ui';

const SHORTCUTS = [
  { href: '/progress', icon: 'progress', label: 'progress.title', needs: 'coordinate' },
  { href: '/exports', icon: 'export', label: 'exporting.title', needs: 'coordinate' },
  { href: '/members', icon: 'community', label: 'team.members', needs: 'manage' },
  { href: '/setup', icon: 'edit', label: 'home.setup', needs: 'manage' },
  { href: '/carry', icon: 'carry', label: 'carry.title', needs: 'reply' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation();
  const { member } = useMe();
  const stone = useStoneStyle();
  const shortcuts = SHORTCUTS.filter(({ needs }) => can(member, needs));
  if (shortcuts.length === 0) return null;
  return (
    <Row gap="s" wrap style={{ alignItems: 'stretch' }}>
      {shortcuts.map(({ href, icon, label }) => (
        <Tap
          key={href}
          label={t(label)}
          onPress={() => router.push(href)}
          style={[
            stone,
            {
              flexGrow: 1,
              minWidth: '45%',
              flexDirection: 'row',
              alignItems: 'center',
              gap: space.s,
              padding: space.s,
            },
          ]}
        >
          <Pebble icon={icon} size={40} />
          <Text variant="tag">{t(label)}</Text>
        </Tap>
      ))}
    </Row>
  );
}
