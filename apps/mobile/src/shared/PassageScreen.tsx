import type { PassageView } from '@obt/sync';
import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useCan, useMe } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Banner, Button, Row, Screen, STAGE_OF_NEXT, STATUS_LOOK, StepPath, Stone, Tabs, Tag, Text } from '@/ui';
import { HomeButton } from './HomeButton';
import { nextStepHref } from './nextStep';
import { NoticeBanner } from './NoticeBanner';
import { SyncBadge } from './SyncBadge';

const TAB_ICONS = { study: 'book', record: 'record', checks: 'checks' } as const;
const TAB_HELP = { study: 'study', record: 'record', checks: 'timeline' } as const;
type Tab = keyof typeof TAB_ICONS;

function useTabs(): { tabs: Tab[]; tab: Tab } {
  const wanted = useLocalSearchParams<{ tab?: string }>().tab;
  const tabs: Tab[] = useCan('hearDrafts') ? ['study', 'record', 'checks'] : ['study', 'checks'];
  return { tabs, tab: tabs.find((tab) => tab === wanted) ?? 'study' };
}

/** Joins the tabs, which belong to different features, into one screen. */
export function passageTabs(screens: Record<Tab, ComponentType<{ view: PassageView }>>) {
  return function Passage({ view }: { view: PassageView }) {
    const Shown = screens[useTabs().tab];
    return <Shown view={view} />;
  };
}

function PassageTabs() {
  const { t } = useTranslation();
  const { tabs, tab } = useTabs();
  return (
    <Tabs
      tabs={tabs.map((value) => ({ value, label: t(`passage.${value}`), icon: TAB_ICONS[value] }))}
      value={tab}
      onChange={(value) => router.setParams({ tab: value })}
    />
  );
}

interface Props {
  view: PassageView;
  /** In place of the button for the next step. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of each of a passage's tabs. */
export function PassageScreen({ view: { passage, project }, footer, children }: Props) {
  const { t } = useTranslation();
  const { tab } = useTabs();
  const href = nextStepHref(useMe().member, passage);
  const step = t(`nextStep.${passage.next}`);
  const stage = STAGE_OF_NEXT[passage.next];
  const goOn = () => (passage.next === 'record' ? router.setParams({ tab: 'record' }) : href && router.push(href));
  return (
    <Screen
      help={tab === 'record' && passage.returned ? 'mend' : TAB_HELP[tab]}
      title={passage.reference}
      end={<SyncBadge />}
      header={<PassageTabs />}
      footer={footer ?? (href ? <Button kind="main" icon={stage} label={step} onPress={goOn} /> : <HomeButton />)}
    >
      <NoticeBanner passageId={passage.id} />
      {passage.archived && <Banner icon="archive" tone="plain" text={t('passage.archived')} />}
      {!(tab === 'record' && passage.returned) && (
        <Stone gap="s" role="group" aria-label={t('project.status')}>
          {tab !== 'record' && <StepPath steps={project.steps} current={stage} />}
          <Row gap="s" wrap style={{ justifyContent: 'space-between' }}>
            <Tag label={t(`status.${passage.status}`)} {...STATUS_LOOK[passage.status]} />
            <Text variant="detail">{passage.next === 'done' ? step : t('project.next', { step })}</Text>
          </Row>
        </Stone>
      )}
      {children}
    </Screen>
  );
}
