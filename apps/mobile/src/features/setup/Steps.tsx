import { STEPS, type Project, type Step } from '@obt/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useCommands } from '@/data';
import { useTranslation } from '@/i18n/words';
import { withProject } from '@/shared/withProject';
import {
  Button,
  goBack,
  IconButton,
  Pebble,
  Reorder,
  reordered,
  Row,
  Screen,
  stageLook,
  StepPath,
  Stone,
  Text,
  useIsLargeText,
  useToast,
} from '@/ui';

export const Steps = withProject(StepsOf);

/** Changes are saved together, so that passages don't move at each tap. */
function StepsOf({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const isLarge = useIsLargeText();
  const toast = useToast();
  const [steps, setSteps] = useState(project.steps);
  const isChanged = steps.join() !== project.steps.join();

  async function save() {
    if (isChanged && !(await run('setSteps', { projectId: project.id, steps }))) return;
    if (isChanged) toast({ text: t('common.saved') });
    goBack();
  }

  const without = (step: Step) => steps.filter((other) => other !== step);
  return (
    <Screen
      title={t('setup.steps')}
      subtitle={project.name}
      footer={<Button kind="main" icon="check" label={t(isChanged ? 'common.save' : 'common.done')} onPress={save} />}
    >
      <Stone>
        <StepPath steps={steps} current="record" />
      </Stone>
      {steps.map((step, index) => {
        const label = t(`step.${step}`);
        return (
          <Stone key={step} gap="xs" role="group" aria-label={label}>
            <Row wrap>
              <Pebble {...stageLook(step)} size={44} lit />
              <Text variant="label" style={{ flexGrow: 1, flexBasis: isLarge ? 'auto' : 0 }}>
                {label}
              </Text>
              <IconButton icon="trash" label={t('setup.dropStep', { label })} onPress={() => setSteps(without(step))} />
            </Row>
            <Row gap="xs" wrap>
              <Button
                icon="question"
                label={t('setup.stepQuestions')}
                onPress={() => router.push(`/setup/questions?projectId=${project.id}&step=${step}`)}
                style={{ flexGrow: 1 }}
              />
              <Reorder
                label={label}
                index={index}
                count={steps.length}
                onMove={(to) => setSteps(reordered(steps, index, to))}
              />
            </Row>
          </Stone>
        );
      })}
      {STEPS.filter((step) => !steps.includes(step)).map((step) => (
        <Button
          key={step}
          kind={step}
          icon="add"
          label={t('setup.addStep', { label: t(`step.${step}`) })}
          onPress={() => setSteps([...steps, step])}
        />
      ))}
      <Text variant="detail" quiet>
        {t('setup.stepsText')}
      </Text>
    </Screen>
  );
}
