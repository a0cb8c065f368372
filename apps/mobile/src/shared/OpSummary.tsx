import { commands, recordingOf, scopeOf, type CommandName, type Op } from '@obt/rules';
import { z } from 'zod';
import { usePassage } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Text } from '@/ui';
import { Player } from './audio/Player';

const words = z.object({
  notes: z.array(z.object({ text: z.string().optional() })).default([]),
  answers: z.record(z.string(), z.unknown()).default({}),
  sourceText: z.string().optional(),
  guide: z.string().optional(),
});

/** An op that did not land, with the words and the audio that it carries, so that none of them is lost. */
export function OpSummary({ op }: { op: Op }) {
  const { t } = useTranslation();
  const reference = usePassage(scopeOf(op))?.passage.reference;
  const recording = recordingOf(op);
  const said = words.safeParse(op.args).data;
  const texts = said
    ? [...said.notes.map(({ text }) => text), ...Object.values(said.answers), said.sourceText, said.guide]
    : [];
  const what = Object.hasOwn(commands, op.command) ? t(`command.${op.command as CommandName}`) : op.command;
  return (
    <>
      <Text variant="label">{reference ? `${what} · ${reference}` : what}</Text>
      {recording && (
        <Player label={what} passageId={recording.scopeId} take={{ id: recording.takeId, audio: recording.audio }} />
      )}
      {texts.map(
        (text, index) =>
          typeof text === 'string' &&
          text !== '' && (
            <Text key={index} quiet selectable>
              {text}
            </Text>
          ),
      )}
    </>
  );
}
