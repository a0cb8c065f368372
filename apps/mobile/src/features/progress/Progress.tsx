import { STATUSES, statusesOf, type Language, type Project } from '@obt/rules';
import { tallyPassages, type Tally } from '@obt/sync';
import { router } from 'expo-router';
import { useList, useTeam } from '@/data';
import { formatNumber, formatWhen } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { SyncBadge } from '@/shared/SyncBadge';
import { sumTallies } from '@/shared/tally';
import {
  Button,
  Column,
  EmptyState,
  Later,
  Loading,
  Pebble,
  ProgressBar,
  Row,
  Screen,
  STATUS_LOOK,
  Stone,
  Text,
} from '@/ui';
import { LastSyncs } from './LastSyncs';

export function Progress() {
  const { t } = useTranslation();
  const team = useTeam();
  const tallies = useList('tallies', tallyPassages);
  if (!team || !tallies) return <Loading />;
  const languages = team.languages
    .map((language) => ({
      language,
      projects: team.projects.filter((p) => p.languageId === language.id && !p.archived),
    }))
    .filter(({ projects }) => projects.length > 0);
  const [first, ...others] = languages.map((props) => (
    <LanguageProgress key={props.language.id} {...props} tallies={tallies} />
  ));
  return (
    <Screen help="progress" title={t('progress.title')} end={<SyncBadge />}>
      {languages.length === 0 && (
        <EmptyState icon="progress" title={t('progress.empty')} text={t('progress.emptyText')} />
      )}
      {first}
      <Later>
        {others}
        <LastSyncs />
      </Later>
    </Screen>
  );
}

function LanguageProgress({
  language,
  projects,
  tallies,
}: {
  language: Language;
  projects: Project[];
  tallies: Tally[];
}) {
  const { t } = useTranslation();
  const { count, approved, total, percent, approvedMs, updatedAt } = sumTallies(
    tallies,
    projects.map(({ id }) => id),
  );
  const statuses = STATUSES.filter((status) => projects.some(({ steps }) => statusesOf(steps).includes(status)));
  return (
    <Stone role="group" aria-label={language.name}>
      <Row wrap>
        <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1 }}>
          <Text variant="title">{language.name}</Text>
          <Text quiet>{t('home.approvedOf', { approved, total })}</Text>
          <Text quiet>
            {t('progress.minutes', { amount: formatNumber(t, approvedMs / 60_000, approvedMs < 600_000 ? 1 : 0) })}
          </Text>
        </Column>
        <Text variant="display">{t('progress.percent', { percent })}</Text>
      </Row>
      <ProgressBar label={language.name} percent={percent} height={20} />
      <Button
        kind="strong"
        icon="progress"
        label={t('progress.map')}
        onPress={() => router.push(`/progress/${language.id}`)}
      />
      {statuses.map((status) => {
        const passages = count(status);
        const label = t(`status.${status}`);
        return (
          <Row key={status} accessible role="group" aria-label={t('progress.count', { status: label, passages })}>
            <Pebble {...STATUS_LOOK[status]} size={38} lit={passages > 0} />
            <Column gap="xs" grow>
              <Row>
                <Text variant="detail" style={{ flex: 1 }}>
                  {label}
                </Text>
                <Text variant="label">{passages}</Text>
              </Row>
              <ProgressBar
                label={label}
                percent={total && (100 * passages) / total}
                tone={STATUS_LOOK[status].tone}
                height={6}
              />
            </Column>
          </Row>
        );
      })}
      {total > 0 && (
        <Text variant="detail" quiet>
          {t('progress.updated', { when: formatWhen(t, updatedAt) })}
        </Text>
      )}
    </Stone>
  );
}
