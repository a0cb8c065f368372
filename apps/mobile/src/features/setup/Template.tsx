import { fields, STEPS, type Project, type Question } from '@obt/rules';
import { topic } from '@obt/scripture';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCommands } from '@/data';
import { useTranslation } from '@/i18n/words';
import { StudyAudio } from '@/shared/audio/StudyAudio';
import { templateOf } from '@/shared/questions';
import { withProject } from '@/shared/withProject';
import {
  Button,
  Choices,
  IconButton,
  reordered,
  Row,
  Screen,
  Sheet,
  Stone,
  Tag,
  Text,
  TextField,
  useToast,
} from '@/ui';

export const Template = withProject(QuestionsOf);

/** The questions of one type of check. Each change is saved at once. */
function QuestionsOf({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { run, newId } = useCommands();
  const toast = useToast();
  const wanted = useLocalSearchParams().step;
  const step = STEPS.find((each) => each === wanted) ?? 'peer';
  const questions = templateOf(t, project, step);
  const [editing, setEditing] = useState<Question>();
  const save = (changed: Question[] | null) => run('setQuestions', { projectId: project.id, step, questions: changed });

  async function saveWithUndo(changed: Question[] | null) {
    const action = { label: t('common.undo'), run: () => save(project.questions[step] ?? null) };
    if (await save(changed)) toast({ text: t('common.saved'), action });
  }

  async function keep(question: Question) {
    const isNew = !questions.some(({ id }) => id === question.id);
    if (
      await save(isNew ? [...questions, question] : questions.map((old) => (old.id === question.id ? question : old)))
    )
      setEditing(undefined);
  }

  return (
    <Screen
      title={t('setup.stepQuestions')}
      subtitle={t(`step.${step}`)}
      footer={
        <Button
          kind="main"
          icon="add"
          label={t('setup.addQuestion')}
          onPress={() => setEditing({ id: newId(), text: '', type: 'yesno' })}
        />
      }
    >
      {questions.map((question, index) => {
        const label = t('checks.questionStone.open', { number: index + 1 });
        return (
          <Stone key={question.id} gap="s" role="group" aria-label={label}>
            <Text variant="label">{question.text}</Text>
            <Row gap="xs" wrap>
              <Row style={{ flexGrow: 1 }}>
                <Tag
                  icon={question.type === 'yesno' ? 'approve' : 'reply'}
                  label={t(`setup.answerType.${question.type}`)}
                />
              </Row>
              <Row gap="xs">
                <IconButton
                  icon="up"
                  label={t('record.earlier', { label })}
                  disabled={index === 0}
                  onPress={() => save(reordered(questions, index, index - 1))}
                />
                <IconButton
                  icon="edit"
                  label={t('setup.editLanguage', { name: label })}
                  onPress={() => setEditing(question)}
                />
                <IconButton
                  icon="trash"
                  label={t('record.delete', { label })}
                  onPress={() => saveWithUndo(questions.filter(({ id }) => id !== question.id))}
                />
              </Row>
            </Row>
            <StudyAudio
              topic={topic.templateQuestion(question.text)}
              label={t('study.question', { number: index + 1 })}
              script={question.text}
            />
          </Stone>
        );
      })}
      {project.questions[step] && (
        <Button kind="bare" icon="rewind" label={t('setup.defaultQuestions')} onPress={() => saveWithUndo(null)} />
      )}
      {editing && (
        <Sheet title={t('setup.question')} onClose={() => setEditing(undefined)}>
          <TextField
            label={t('setup.question')}
            multiline
            autoFocus
            maxLength={fields.questionText.maxLength ?? undefined}
            value={editing.text}
            onChangeText={(text) => setEditing({ ...editing, text })}
          />
          <Choices<Question['type']>
            label={t('setup.answer')}
            choices={(['yesno', 'text'] as const).map((value) => ({ value, label: t(`setup.answerType.${value}`) }))}
            value={editing.type}
            onChange={(type) => setEditing({ ...editing, type })}
          />
          <Button
            kind="main"
            icon="check"
            label={t('common.save')}
            disabled={!editing.text.trim()}
            onPress={() => keep(editing)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
