import type { CommandCall, Passage } from '@obt/rules';
import { formatSpan } from '@obt/scripture';
import { listContent } from '@obt/sync';
import { router } from 'expo-router';
import { useState } from 'react';
import { useCommands, useMe, usePhone } from '@/data';
import { useTranslation } from '@/i18n/words';
import { loadImporter } from '@/shared/importer';
import { Button, ListRow, Sheet, useToast } from '@/ui';

interface Choice {
  title: string;
  detail: string;
  calls(): CommandCall[] | undefined;
}

/** Splits a passage that nobody has recorded, or merges it with its neighbour. */
export function Divide({ passage: { id, projectId } }: { passage: Passage }) {
  const { t } = useTranslation();
  const phone = usePhone();
  const me = useMe();
  const { runAll } = useCommands();
  const toast = useToast();
  const [offered, setOffered] = useState<{ title: string; choices: Choice[] }>();

  async function offer(how: 'split' | 'merge') {
    const { mergePassages, splitPassage, splitPoints } = await loadImporter();
    const all = await listContent(phone.db, me, projectId);
    const inUse = all.filter(({ archived }) => !archived);
    const at = inUse.findIndex((each) => each.id === id);
    const [before, passage, after] = [inUse[at - 1], inUse[at], inUse[at + 1]];
    if (!passage) return;
    const splits = splitPoints(passage).map((verse) => ({
      title: t('setup.splitBefore', { verse: formatSpan(verse) }),
      detail: verse.text.trim().slice(0, 70),
      calls: () => splitPassage(projectId, all, passage, verse.from),
    }));
    const merges = [before, after].flatMap((other) => {
      const calls =
        other?.recordedBy.length === 0 &&
        (other === before
          ? mergePassages(projectId, all, other, passage)
          : mergePassages(projectId, all, passage, other));
      return other && calls ? { title: other.reference, detail: other.title, calls: () => calls } : [];
    });
    const choices = how === 'split' ? splits : merges;
    if (choices.length > 0) setOffered({ title: t(`setup.${how}`), choices });
    else toast({ text: t(`setup.${how}Impossible`), icon: 'info' });
  }

  async function choose(choice: Choice) {
    const calls = choice.calls();
    setOffered(undefined);
    if (!calls) toast({ text: t('setup.referenceTaken'), icon: 'warning' });
    else if (await runAll(calls)) router.dismissTo(`/project/${projectId}`);
  }

  return (
    <>
      <Button icon="cut" label={t('setup.split')} onPress={() => offer('split')} />
      <Button icon="merge" label={t('setup.merge')} onPress={() => offer('merge')} />
      {offered && (
        <Sheet title={offered.title} onClose={() => setOffered(undefined)}>
          {offered.choices.map((choice) => (
            <ListRow key={choice.title} title={choice.title} detail={choice.detail} onPress={() => choose(choice)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
