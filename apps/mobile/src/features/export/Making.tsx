import type { ExportFormat, ExportRequest } from '@obt/rules';
import { failedWith } from '@obt/sync';
import { useQuery } from '@tanstack/react-query';
import { serverErrorText, useMe, usePhone } from '@/data';
import { formatBytes } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { system } from '@/platform/system';
import { MissingList } from '@/shared/MissingList';
import { Banner, Button, ProgressBar, Sheet, Text } from '@/ui';

const ASK_AGAIN_MS = 500;

/** Follows an export on the server until it can be downloaded. */
export function Making({ request, onFormat }: { request: ExportRequest; onFormat(format?: ExportFormat): void }) {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const me = useMe();
  const { data, error, refetch } = useQuery({
    queryKey: ['export', me.orgId, request],
    queryFn: () => accounts.export(me, request),
    refetchInterval: ({ state }) => !state.data?.file && !state.error && ASK_AGAIN_MS,
    gcTime: 0,
    throwOnError: false,
  });
  const { done = 0, total = 0, file } = data ?? {};
  const label = total > 0 ? t('exporting.converting', { done, total }) : t('exporting.making');
  return (
    <Sheet title={t(`exportFormat.${request.format}.name`)} onClose={() => onFormat(undefined)}>
      {error ? (
        <>
          <Banner icon="warning" tone="danger" text={serverErrorText(t, error)} />
          {failedWith(error, 'noMp3') && (
            <Button kind="main" icon="listen" label={t('exportFormat.m4a.text')} onPress={() => onFormat('m4a')} />
          )}
          {!failedWith(error, 'noMp3', 'nothingToExport') && (
            <Button kind="main" icon="sync" label={t('common.tryAgain')} onPress={refetch} />
          )}
        </>
      ) : file ? (
        <>
          <Text variant="label">{file.name}</Text>
          {!request.format.startsWith('record') && <MissingList missing={file.missing} />}
          <Button
            kind="main"
            icon="save"
            label={t('exporting.download', { size: formatBytes(t, file.bytes) })}
            onPress={() => system.download(file.url)}
          />
        </>
      ) : (
        <>
          <Text>{label}</Text>
          <ProgressBar label={label} percent={total && (100 * done) / total} tone="river" />
        </>
      )}
    </Sheet>
  );
}
