import { ASSIGNMENTS, can, type Assignment, type Project } from '@obt/rules';
import { useState } from 'react';
import { useNameOf, useTeam } from '@/data';
import { useTranslation } from '@/i18n/words';
import { ListRow, Pebble, Sheet } from '@/ui';
import { MemberAvatar } from './MemberAvatar';

export const assignmentsIn = ({ steps }: Project) =>
  (Object.keys(ASSIGNMENTS) as Assignment[]).filter((work) =>
    work === 'backTranslation' ? steps.includes(work) : work === 'draft' || steps.length > 0,
  );

function usePerson() {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  return (memberId: string | null) => ({
    start: memberId ? <MemberAvatar memberId={memberId} size={52} /> : <Pebble icon="person" tone="plain" />,
    name: memberId ? nameOf(memberId) : t('passage.anyone'),
  });
}

/** Those who can do the work, and "Anyone". */
export function Candidates({ work, onChoose }: { work: Assignment; onChoose(memberId: string | null): unknown }) {
  const person = usePerson();
  const able = useTeam()?.members.filter((member) => can(member, ASSIGNMENTS[work].needs)) ?? [];
  return [...able.map(({ id }) => id), null].map((memberId) => (
    <ListRow
      key={memberId}
      start={person(memberId).start}
      title={person(memberId).name}
      onPress={() => onChoose(memberId)}
    />
  ));
}

export function AssignmentRow({
  work,
  memberId,
  onChoose,
}: {
  work: Assignment;
  memberId: string | null;
  onChoose(memberId: string | null): Promise<unknown>;
}) {
  const { t } = useTranslation();
  const { start, name } = usePerson()(memberId);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow start={start} title={t(`passage.${work}`)} detail={name} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <Sheet title={t(`passage.${work}`)} onClose={() => setIsChoosing(false)}>
          <Candidates work={work} onChoose={(chosen) => onChoose(chosen).then(() => setIsChoosing(false))} />
        </Sheet>
      )}
    </>
  );
}
