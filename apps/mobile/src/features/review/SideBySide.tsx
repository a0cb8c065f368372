import type { Submission } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { useState } from 'react';
import { useTranslation } from '@/i18n/words';
import { MAX_NOTE_LENGTH } from '@/shared/notes/unsent';
import { PartStones } from '@/shared/PartStones';
import { Fold, Row, Stone, TextField } from '@/ui';
import { Title } from './Heard';
import { PinningPlayer, type Jotter } from './Pins';

/** Two fit beside each other on a laptop, and a phone stacks them. */
const SIDE_WIDTH = 280;

interface Props {
  view: PassageView;
  draft: Submission;
  back: Submission;
  jotter: Jotter;
}

/** A draft and its back translation, one part at a time, with room for a transcript. One made in one go is one part. */
export function SideBySide({ view, draft, back, jotter }: Props) {
  const { t } = useTranslation();
  const [at, setAt] = useState(0);
  const takes = { draft: view.scope.get('take', draft.takeId), back: view.scope.get('take', back.takeId) };
  const parts = takes.back?.alignment ?? [];
  const isTranscript = ({ about }: Jotter['typed'][number], index = at) => about?.transcriptOf === index;
  const transcribe = (text: string) =>
    jotter.onChange([...jotter.typed.filter((note) => !isTranscript(note)), { text, about: { transcriptOf: at } }]);
  return (
    <>
      {parts.length > 1 && (
        <PartStones
          done={parts.map((_, index) => jotter.typed.some((note) => isTranscript(note, index) && note.text))}
          at={at}
          onChange={setAt}
        />
      )}
      <Row gap="s" wrap style={{ alignItems: 'stretch' }}>
        {(['draft', 'back'] as const).map((side) => {
          const label = t(side === 'draft' ? 'record.translation' : 'record.backTranslation');
          const take = takes[side];
          return (
            <Stone
              key={side}
              gap="s"
              tone={side === 'back' ? 'backTranslation' : undefined}
              style={{ flexGrow: 1, flexBasis: SIDE_WIDTH }}
            >
              <Title view={view} submission={side === 'draft' ? draft : back} />
              {take && (
                <PinningPlayer
                  key={at}
                  view={view}
                  take={take}
                  label={label}
                  range={parts[at]?.[side]}
                  jotter={jotter}
                />
              )}
            </Stone>
          );
        })}
      </Row>
      <Fold icon="type" label={t('checks.addTranscript')}>
        <TextField
          label={parts.length > 1 ? t('checks.transcriptOf', { number: at + 1 }) : t('checks.transcript')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={jotter.typed.find((note) => isTranscript(note))?.text ?? ''}
          onChangeText={transcribe}
        />
      </Fold>
    </>
  );
}
