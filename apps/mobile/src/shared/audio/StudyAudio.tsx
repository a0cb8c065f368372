import type { Topic } from '@obt/scripture';
import { useCan, useCommands, useMe, usePhone, useRecorder, useStudyAudio } from '@/data';
import { useTranslation } from '@/i18n/words';
import { system } from '@/platform/system';
import { Button, Column, IconButton, Row, Stone, Text, useToast } from '@/ui';
import { MemberAvatar } from '../MemberAvatar';
import { attachAudio } from './attach';
import { FaultTag } from './FaultTag';
import { Player } from './Player';

interface Props {
  topic: Topic;
  label: string;
  /** What is to be read aloud. */
  script?: string;
  /** A `term` is said by translators, and the rest by coordinators. */
  kind?: 'study' | 'term';
  /** False where it is only to be heard. */
  canRecord?: boolean;
}

/** The audio of something to study, and for those who may, the buttons that add to it. */
export function StudyAudio({ topic, label, script, kind = 'study', canRecord = true }: Props) {
  const { t } = useTranslation();
  const phone = usePhone();
  const me = useMe();
  const { run } = useCommands();
  const record = useRecorder();
  const toast = useToast();
  const takes = useStudyAudio(topic.scopeId) ?? [];
  const coordinates = useCan('coordinate');
  const mayAdd = useCan(kind === 'term' ? 'record' : 'coordinate') && canRecord;
  const { scopeId, studyId } = topic;
  if (takes.length === 0 && !mayAdd) return null;

  async function attach() {
    const [file] = await system.pickFiles('audio');
    const outcome = file && (await attachAudio(phone, me, topic, file));
    if (outcome && outcome !== 'attached') toast({ text: t(`study.attach.${outcome}`), icon: 'warning' });
  }

  async function remove(takeId: string) {
    const trash = (trashed: boolean) => run('trashStudy', { scopeId, takeId, trashed });
    if (await trash(true))
      toast({ text: t('study.removed'), icon: 'trash', action: { label: t('common.undo'), run: () => trash(false) } });
  }

  const start = () => void record({ passageId: scopeId, kind, studyId, script });
  return (
    <Stone
      gap="s"
      tone={kind === 'term' ? 'record' : takes.length > 0 ? 'river' : 'plain'}
      style={takes.length === 0 && kind === 'study' && { paddingVertical: 0 }}
      role="group"
      aria-label={label}
    >
      <Row gap="xs">
        <Text variant={takes.length > 0 || kind === 'term' ? 'label' : 'detail'} style={{ flex: 1 }}>
          {takes.length > 0 || kind === 'term' ? label : t('study.none', { label })}
        </Text>
        {mayAdd && kind === 'study' && (
          <IconButton icon="attach" label={t('study.attachTo', { label })} onPress={attach} />
        )}
        {mayAdd && kind === 'study' && (
          <IconButton icon="record" label={t('study.record', { label })} onPress={start} />
        )}
      </Row>
      {takes.map((take) => (
        <Row key={take.id} gap="xs">
          {kind === 'term' && <MemberAvatar memberId={take.authorId} size={32} />}
          <Column gap="xs" grow>
            <FaultTag fault={take.fault} />
            <Player label={label} passageId={scopeId} take={take} />
          </Column>
          {canRecord && (coordinates || take.authorId === me.memberId) && (
            <IconButton icon="trash" label={t('record.delete', { label })} onPress={() => remove(take.id)} />
          )}
        </Row>
      ))}
      {mayAdd && kind === 'term' && <Button kind="strong" icon="record" label={t('study.sayIt')} onPress={start} />}
    </Stone>
  );
}
