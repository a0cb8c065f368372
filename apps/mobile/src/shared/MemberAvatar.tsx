import { useTeam } from '@/data';
import { Avatar } from '@/ui';

export function MemberAvatar({ memberId, size }: { memberId: string; size: number }) {
  const member = useTeam()?.members.find(({ id }) => id === memberId);
  return member && <Avatar look={member.look} size={size} />;
}
