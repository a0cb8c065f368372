import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCommands } from '@/data';
import { Banner, Button, ListRow, Row, Screen, Tag, Text, useToast } from '@/ui';
import type { Plan } from './preview';

const ROWS_SHOWN = 30;

interface Props {
  projectId: string;
  fileName: string;
  plan: Plan;
  onBack(): void;
}

export function ImportPreview({
  projectId,
  fileName,
  plan: { planned, skipped, warnings, ignoredColumns },
  onBack,
}: Props) {
  const { t } = useTranslation();
  const { runAll } = useCommands();
  const toast = useToast();
  const changes = planned.filter(({ change }) => change !== 'unchanged');
  const problems = [...skipped, ...warnings].sort((a, b) => a.row - b.row);
  const count = changes.length;

  async function apply() {
    if (!(await runAll(changes.map(({ passage }) => ({ command: 'importPassage', args: { projectId, ...passage } })))))
      return;
    toast({ text: t('setup.imported', { count }) });
    router.replace(`/project/${projectId}`);
  }

  const andMore = (total: number) =>
    total > ROWS_SHOWN && (
      <Text quiet centered>
        {t('setup.andMore', { count: total - ROWS_SHOWN })}
      </Text>
    );
  return (
    <Screen
      title={t('setup.importTitle')}
      subtitle={fileName}
      onBack={onBack}
      footer={
        <Button
          kind="main"
          icon="check"
          label={count > 0 ? t('setup.import', { count }) : t('setup.nothingToImport')}
          disabled={count === 0}
          onPress={apply}
        />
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
      {ignoredColumns.length > 0 && (
        <Banner icon="info" tone="plain" text={t('setup.ignoredColumns', { names: ignoredColumns.join(', ') })} />
      )}
      {problems.slice(0, ROWS_SHOWN).map(({ row, problem, reference }) => (
        <Banner
          key={`${row} ${problem}`}
          icon="warning"
          tone="caution"
          title={t('setup.row', { row })}
          text={t(`setup.problem.${problem}`, { reference })}
        />
      ))}
      {andMore(problems.length)}
      {changes.slice(0, ROWS_SHOWN).map(({ row, change, passage }) => (
        <ListRow
          key={row}
          title={passage.reference}
          detail={`${t('setup.row', { row })} · ${t('setup.termCount', { count: passage.terms.length })}`}
          end={<Tag tone="good" label={t(change === 'added' ? 'setup.change.added' : 'setup.change.changed')} />}
        >
          <Text variant="detail" numberOfLines={2}>
            {passage.sourceText}
          </Text>
        </ListRow>
      ))}
      {andMore(count)}
    </Screen>
  );
}
