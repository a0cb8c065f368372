import { assigneeOf, safeName, type Language, type Project } from '@obt/rules';
import { listLongestWaiting, listPassages, listSpots } from '@obt/sync';
import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';
import { useList, useMe, useNameOf, usePhone, useTeam } from '@/data';
import { useTranslation } from '@/i18n/words';
import { system } from '@/platform/system';
import { Flagged } from '@/shared/Flagged';
import { CSV_TYPE, loadImporter } from '@/shared/importer';
import { MemberAvatar } from '@/shared/MemberAvatar';
import { passageHref } from '@/shared/nextStep';
import { NotHere } from '@/shared/NotHere';
import { SyncBadge } from '@/shared/SyncBadge';
import { Button, ListRow, Loading, Pebble, Screen, Section, STAGE_OF_NEXT, stageLook, Tag } from '@/ui';
import { Approvals } from './Approvals';
import { BookMap } from './BookMap';

const WAITING_SHOWN = 5;

export function LanguageDetail() {
  const { languageId } = useLocalSearchParams<{ languageId: string }>();
  const team = useTeam();
  const language = team?.languages.find(({ id }) => id === languageId);
  if (!team) return <Loading />;
  return language ? (
    <Detail
      language={language}
      projects={team.projects.filter((project) => project.languageId === languageId && !project.archived)}
    />
  ) : (
    <NotHere />
  );
}

function Detail({ language, projects }: { language: Language; projects: Project[] }) {
  const { t } = useTranslation();
  const { db } = usePhone();
  const me = useMe();
  const nameOf = useNameOf();
  const projectIds = projects.map(({ id }) => id);
  const spots = useList('spots', listSpots, projectIds);
  const waiting = useList('longestWaiting', listLongestWaiting, projectIds, WAITING_SHOWN) ?? [];
  if (!spots) return <Loading />;

  async function download() {
    const columns = [
      'project',
      'reference',
      'status',
      'next',
      'since',
      'draft',
      'backTranslation',
      'review',
      'minutes',
      'flags',
    ] as const;
    const rows: (string | number)[][] = [columns.map((column) => t(`progress.column.${column}`))];
    for (const project of projects) {
      for (const passage of await listPassages(db, me, { projectId: project.id }, Number.MAX_SAFE_INTEGER)) {
        rows.push([
          project.name,
          passage.reference,
          t(`status.${passage.status}`),
          t(`nextStep.${passage.next}`),
          passage.status === 'notStarted' ? '' : dayjs(passage.since).format('YYYY-MM-DD'),
          ...[passage.assigneeId, passage.backTranslatorId, passage.reviewerId].map((memberId) =>
            memberId ? nameOf(memberId) : '',
          ),
          Math.round(passage.durationMs / 600) / 100,
          passage.flags.map((flag) => t(`flag.${flag}`)).join('. '),
        ]);
      }
    }
    await system.saveFile(
      `${safeName(`${language.name} ${t('progress.title')}`)}.csv`,
      (await loadImporter()).toCsv(rows),
      CSV_TYPE,
    );
  }

  return (
    <Screen help="progress" title={language.name} subtitle={t('progress.title')} end={<SyncBadge />}>
      {projects.map((project) => (
        <Section key={project.id} title={project.name}>
          <BookMap project={project} spots={spots.filter(({ projectId }) => projectId === project.id)} />
        </Section>
      ))}
      <Section title={t('progress.approvals')}>
        <Approvals spots={spots} />
      </Section>
      {waiting.length > 0 && (
        <Section title={t('progress.waiting')}>
          {waiting.map((passage) => {
            const memberId = assigneeOf(passage);
            const days = dayjs().diff(passage.since, 'day');
            const step = t(`nextStep.${passage.next}`);
            return (
              <ListRow
                key={passage.id}
                start={<Pebble {...stageLook(STAGE_OF_NEXT[passage.next])} lit />}
                title={passage.reference}
                detail={t('progress.waitsOn', {
                  step,
                  name: memberId
                    ? nameOf(memberId)
                    : t(passage.next === 'finalApproval' ? 'role.coordinator' : 'passage.anyone'),
                })}
                end={memberId ? <MemberAvatar memberId={memberId} size={36} /> : undefined}
                onPress={() => router.push(`${passageHref(passage.id)}?tab=checks`)}
              >
                <Tag icon="time" label={days > 0 ? t('progress.days', { count: days }) : t('progress.today')} />
              </ListRow>
            );
          })}
        </Section>
      )}
      <Flagged projectIds={projectIds} />
      <Button icon="save" label={t('progress.download')} onPress={download} />
    </Screen>
  );
}
