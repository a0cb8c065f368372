import type { PassageView } from '@obt/sync';
import { useCommands, useMe, usePreference, useRecorder } from '@/data';
import { useTranslation } from '@/i18n/words';
import { RoundButton, Row, useToast } from '@/ui';
import { useMendNote } from './useMendNote';
import { nextMove, type Work } from './work';

/** Hands-free, record and submit. After a return, the big button mends. */
export function RecordBar({ view, work }: { view: PassageView; work: Work }) {
  const { passageId, kind, basisId, kept, pinToMend, submitCommand } = work;
  const { t } = useTranslation();
  const { memberId } = useMe();
  const { run, newId } = useCommands();
  const record = useRecorder();
  const toast = useToast();
  const [handsFree = false, setHandsFree] = usePreference<boolean>(memberId, 'handsFree', false);
  const mending = useMendNote(view, work, pinToMend);
  const recordAll = () => void record({ passageId, kind, basisId, handsFree });
  const ownKept = kept?.authorId === memberId ? kept : undefined;
  const move = nextMove(work, memberId).is;

  function submit() {
    if (!ownKept) return toast({ text: t('record.keepFirst'), icon: 'keep' });
    return run(submitCommand, {
      passageId,
      takeId: ownKept.id,
      submissionId: newId(),
    });
  }

  return (
    <Row gap="xs" style={{ alignItems: 'flex-start' }}>
      {mending ? (
        <>
          <RoundButton kind="plain" icon="add" label={t('record.record')} onPress={recordAll} style={{ flex: 1 }} />
          <RoundButton
            large
            kind="main"
            icon="record"
            label={t('record.mend')}
            disabled={!mending.range}
            onPress={mending.sayAgain}
          />
        </>
      ) : (
        <>
          <RoundButton
            role="switch"
            aria-checked={handsFree}
            kind={handsFree ? 'strong' : 'plain'}
            icon="handsFree"
            label={t('record.handsFree')}
            onPress={() => setHandsFree(!handsFree)}
            style={{ flex: 1 }}
          />
          <RoundButton
            large
            kind={move === 'record' || move === 'mend' ? 'main' : 'strong'}
            icon="record"
            label={t('record.record')}
            onPress={recordAll}
          />
        </>
      )}
      <RoundButton
        kind={move === 'submit' ? 'main' : 'plain'}
        icon="send"
        label={t('record.submit')}
        onPress={submit}
        style={{ flex: 1 }}
      />
    </Row>
  );
}
