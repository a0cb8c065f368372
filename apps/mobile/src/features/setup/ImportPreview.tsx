import { isSkip, type Problem } from '@obt/scripture';
import type { Plan, Planned } from '@obt/scripture/import';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useCommands } from '@/data';
import { useTranslation } from '@/i18n/words';
import { directionOf } from '@/shared/direction';
import { useProgress } from '@/shared/useProgress';
import { Banner, Button, Fold, ListRow, Row, Screen, Tag, Text, useToast } from '@/ui';

const placeOf = (t: TFunction, { file, row }: Pick<Problem, 'file' | 'row'>) =>
  [file, row && t('setup.row', { row })].filter(Boolean).join(' · ');

export function ImportPreview({ projectId, plan, onBack }: { projectId: string; plan: Plan; onBack(): void }) {
  const { t } = useTranslation();
  const { runAll } = useCommands();
  const { track, bar } = useProgress();
  const toast = useToast();
  const { planned, problems, calls, credits } = plan;
  const changes = planned.filter(({ change }) => change !== 'unchanged');
  const skipped = problems.filter(isSkip);
  const count = changes.length;

  async function apply() {
    if (!(await track(t('setup.importing'), (report) => runAll(calls, report)))) return;
    toast({ text: t('setup.imported', { count }) });
    router.replace(`/project/${projectId}`);
  }

  const label =
    count > 0 ? t('setup.import', { count }) : t(calls.length > 0 ? 'common.save' : 'setup.nothingToImport');
  return (
    <Screen
      title={t('setup.importTitle')}
      onBack={onBack}
      footer={
        <>
          {bar}
          <Button kind="main" icon="check" label={label} disabled={calls.length === 0} onPress={apply} />
        </>
      }
    >
      <Row gap="s" wrap>
        {(['added', 'changed', 'unchanged'] as const).map((kind) => {
          const rows = planned.filter(({ change }) => change === kind).length;
          return (
            rows > 0 && (
              <Tag
                key={kind}
                tone={kind === 'unchanged' ? 'plain' : 'good'}
                label={t(`setup.${kind}`, { count: rows })}
              />
            )
          );
        })}
        {skipped.length > 0 && (
          <Tag icon="warning" tone="danger" label={t('setup.skipped', { count: skipped.length })} />
        )}
      </Row>
      <Some items={[...skipped, ...problems.filter((problem) => !isSkip(problem))]} first={5}>
        {(problem, index) => (
          <Banner
            key={index}
            icon={isSkip(problem) ? 'warning' : 'info'}
            tone={isSkip(problem) ? 'caution' : 'plain'}
            title={placeOf(t, problem)}
            text={t(`setup.problem.${problem.code}`, { value: problem.value ?? '' })}
          />
        )}
      </Some>
      {credits ? (
        <Fold icon="info" label={t('study.credits')}>
          <Text variant="detail" quiet>
            {credits}
          </Text>
        </Fold>
      ) : null}
      <Some items={changes} first={20}>
        {(passage) => <PlannedRow key={passage.passageId} passage={passage} />}
      </Some>
    </Screen>
  );
}

function Some<Item>({
  items,
  first,
  children,
}: {
  items: Item[];
  first: number;
  children(item: Item, index: number): ReactNode;
}) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(first);
  return (
    <>
      {items.slice(0, limit).map(children)}
      {items.length > limit && (
        <Button
          kind="bare"
          icon="down"
          label={t('setup.andMore', { count: items.length - limit })}
          onPress={() => setLimit(limit + 50)}
        />
      )}
    </>
  );
}

function PlannedRow({ passage }: { passage: Planned }) {
  const { t } = useTranslation();
  const { change, changed, content } = passage;
  const counts = { terms: content.terms.length, questions: content.questions.length };
  const fields = changed.filter((field) => field !== 'reference' || change === 'changed');
  return (
    <ListRow
      title={content.reference}
      detail={passage.row ? t('setup.row', { row: passage.row }) : undefined}
      end={<Tag tone="good" label={t(change === 'added' ? 'setup.change.added' : 'setup.change.changed')} />}
    >
      <Text variant="detail" numberOfLines={2} style={directionOf(content.title || content.sourceText)}>
        {content.title || content.sourceText.slice(0, 200)}
      </Text>
      <Row gap="xs" wrap>
        {fields.map((field) => (
          <Tag key={field} icon={change === 'added' ? 'check' : 'edit'} label={t(`setup.field.${field}`, counts)} />
        ))}
      </Row>
    </ListRow>
  );
}
