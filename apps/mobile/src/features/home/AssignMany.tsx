import type { Assignment, Project } from '@obt/rules';
import { listPassageIds, type PassageFilter } from '@obt/sync';
import { useState } from 'react';
import { useCommands, useList } from '@/data';
import { useTranslation } from '@/i18n/words';
import { assignmentsIn, Candidates } from '@/shared/Assignments';
import { chapterName } from '@/shared/books';
import { useProgress } from '@/shared/useProgress';
import { Button, Choices, Sheet, Text, useToast } from '@/ui';

/** Assigns every passage that the filters let through, such as a whole book. */
export function AssignMany({ project, filter }: { project: Project; filter: PassageFilter }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button kind="strong" icon="invite" label={t('passage.assign')} onPress={() => setIsOpen(true)} />
      {isOpen && <AssignSheet project={project} filter={filter} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function AssignSheet({ project, filter, onClose }: { project: Project; filter: PassageFilter; onClose(): void }) {
  const { t } = useTranslation();
  const { runAll } = useCommands();
  const { track, bar } = useProgress();
  const toast = useToast();
  const passageIds = useList('passageIds', listPassageIds, filter) ?? [];
  const [work, setWork] = useState<Assignment>('draft');
  const count = passageIds.length;

  async function assign(memberId: string | null) {
    const calls = passageIds.map((passageId) => ({
      command: 'assignPassage' as const,
      args: { passageId, work, memberId },
    }));
    if (!(await track(t('project.assigning'), (report) => runAll(calls, report)))) return;
    toast({ text: t('project.assigned', { count }) });
    onClose();
  }

  const name = filter.book === undefined ? project.name : chapterName(t, filter.book, filter.chapter);
  return (
    <Sheet title={t('project.assignAll', { count, name })} onClose={onClose}>
      <Text quiet>{t('project.assignHint')}</Text>
      <Choices
        label={t('team.role')}
        hideLabel
        choices={assignmentsIn(project).map((value) => ({ value, label: t(`passage.${value}`) }))}
        value={work}
        onChange={setWork}
      />
      {bar ?? <Candidates work={work} onChoose={assign} />}
    </Sheet>
  );
}
