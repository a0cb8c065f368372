import type { MicrophoneReport } from '@obt/sync';
import type { TFunction } from 'i18next';
import { useThresholdDb } from '@/data';
import { useTranslation } from '@/i18n/words';
import { system } from '@/platform/system';
import { Facts } from '@/shared/Facts';
import { MicrophoneBanner } from '@/shared/audio/RecorderNotice';
import { Button, Choices, IconButton, LevelMeter, Row, Screen, Section, Stone, Text, usePalette, useToast } from '@/ui';
import { useMicrophoneTrial } from './useMicrophoneTrial';

const FIRST_THRESHOLD_DB = -36;
const STEP_DB = 3;
const LOWEST_DB = -69;
const HIGHEST_DB = -6;
const CHECK_MS = 10_000;

function factsOf(t: TFunction, report: MicrophoneReport): [string, string][] {
  const ms = (amount: number | null) => (amount === null ? t('sync.never') : t('microphone.milliseconds', { amount }));
  const db = (amount: number) => t('microphone.decibels', { amount: Math.round(amount) });
  return [
    [
      t('microphone.format'),
      report.format
        ? t('microphone.formatValue', { ...report.format })
        : t('microphone.noFormat', { bytes: report.bytes }),
    ],
    [t('microphone.firstBytes'), ms(report.firstBytesMs)],
    [t('microphone.longestGap'), ms(report.longestGapMs)],
    [t('microphone.meter'), t(`microphone.${report.meter}`)],
    [t('microphone.room'), db(report.roomDb)],
    [t('microphone.voice'), db(report.voiceDb)],
  ];
}

export function MicrophoneSettings() {
  const { t } = useTranslation();
  const toast = useToast();
  const { tones } = usePalette();
  const [thresholdDb, setThresholdDb] = useThresholdDb();
  const { trial, start, stop } = useMicrophoneTrial();
  const fixedDb = thresholdDb ?? undefined;
  const facts = trial.is === 'reported' && factsOf(t, trial.report);

  async function share(lines: [string, string][]) {
    const text = [[t('microphone.device'), system.description], ...lines].map((line) => line.join(': ')).join('\n');
    if ((await system.shareText(text)) === 'copied') toast({ text: t('microphone.copied'), icon: 'copy' });
  }

  const meter = trial.is === 'live' && (
    <Stone>
      <LevelMeter
        label={t('record.level')}
        recentDb={trial.recentDb}
        thresholdDb={fixedDb}
        color={tones.river.strong}
      />
    </Stone>
  );
  const isChecking = trial.is === 'live' && trial.isCheck;
  return (
    <Screen help="microphone" title={t('microphone.title')}>
      {trial.is === 'failed' && <MicrophoneBanner cause={trial.cause} />}
      <Section title={t('microphone.thresholdTitle')}>
        <Text quiet>{t('microphone.thresholdText')}</Text>
        <Choices
          label={t('microphone.thresholdTitle')}
          hideLabel
          grow
          choices={[
            { value: false, label: t('microphone.automatic') },
            { value: true, label: t('microphone.manual') },
          ]}
          value={fixedDb !== undefined}
          onChange={(byHand) => void setThresholdDb(byHand ? (fixedDb ?? FIRST_THRESHOLD_DB) : null)}
        />
        {fixedDb !== undefined && (
          <Row centered gap="xl">
            <IconButton
              kind="river"
              icon="down"
              label={t('microphone.lower')}
              disabled={fixedDb <= LOWEST_DB}
              onPress={() => setThresholdDb(fixedDb - STEP_DB)}
            />
            <Text variant="title">{t('microphone.decibels', { amount: fixedDb })}</Text>
            <IconButton
              kind="river"
              icon="up"
              label={t('microphone.raise')}
              disabled={fixedDb >= HIGHEST_DB}
              onPress={() => setThresholdDb(fixedDb + STEP_DB)}
            />
          </Row>
        )}
        {!isChecking && meter}
        {meter && !isChecking ? (
          <Button icon="stop" label={t('microphone.hideMeter')} onPress={stop} />
        ) : (
          <Button icon="waveform" label={t('microphone.showMeter')} disabled={isChecking} onPress={() => start()} />
        )}
      </Section>
      <Section title={t('microphone.check')}>
        <Text quiet>{t('microphone.checkText')}</Text>
        {isChecking ? (
          meter
        ) : (
          <Button icon="record" label={t('microphone.startCheck')} onPress={() => start(CHECK_MS)} />
        )}
        {facts && <Facts facts={facts} />}
        {facts && <Button kind="strong" icon="share" label={t('microphone.share')} onPress={() => share(facts)} />}
      </Section>
    </Screen>
  );
}
