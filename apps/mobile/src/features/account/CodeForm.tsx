import { zodResolver } from '@hookform/resolvers/zod';
import { fields } from '@obt/rules';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { serverErrorText, usePhone } from '@/data';
import { useTranslation } from '@/i18n/words';
import { serverAddress } from '@/shared/links';
import { Banner, Button, FormField, Screen } from '@/ui';

const address = z.object({ server: serverAddress, email: fields.email });
type Address = z.output<typeof address>;

interface Props {
  title: string;
  /** Without it, the form asks. */
  serverUrl: string | undefined;
  canGoBack: boolean;
  intro: ReactNode;
  after?: ReactNode;
  onCode(address: Address, code: string): Promise<void>;
}

/** Asks for an email address, has a code sent to it, and asks for the code. */
export function CodeForm({ title, serverUrl, canGoBack, intro, after, onCode }: Props) {
  const { t, language } = useTranslation();
  const { accounts } = usePhone();
  const [sentTo, setSentTo] = useState<Address>();
  const [problem, setProblem] = useState<string>();
  const addressForm = useForm({
    resolver: zodResolver(address),
    defaultValues: { server: serverUrl ?? '', email: '' },
  });
  const codeForm = useForm({
    resolver: zodResolver(z.object({ code: fields.signInCode })),
    defaultValues: { code: '' },
  });

  async function attempt(work: () => Promise<void>) {
    setProblem(undefined);
    await work().catch((error: unknown) => setProblem(serverErrorText(t, error)));
  }
  const send = addressForm.handleSubmit((to) =>
    attempt(async () => {
      await accounts.requestCode(to.server, to.email, language);
      codeForm.reset();
      setSentTo(to);
    }),
  );
  const warning = problem && <Banner icon="warning" tone="danger" text={problem} />;

  if (sentTo) {
    const verify = codeForm.handleSubmit(({ code }) => attempt(() => onCode(sentTo, code)));
    return (
      <Screen
        title={title}
        onBack={() => attempt(async () => setSentTo(undefined))}
        footer={<Button kind="main" icon="check" label={title} onPress={verify} />}
      >
        <Banner icon="email" text={t('account.codeSent', { email: sentTo.email })} />
        <FormField
          key="code"
          control={codeForm.control}
          name="code"
          label={t('account.code')}
          invalid={t('account.codeInvalid')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => verify()}
        />
        {warning}
        <Button kind="bare" icon="sync" label={t('account.newCode')} onPress={send} />
      </Screen>
    );
  }

  const plain = { control: addressForm.control, autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <Screen
      help={after ? 'start' : 'general'}
      title={title}
      start={canGoBack ? undefined : null}
      footer={<Button kind="main" icon="email" label={t('account.sendCode')} onPress={send} />}
    >
      {intro}
      {!serverUrl && (
        <FormField
          {...plain}
          name="server"
          label={t('account.server')}
          hint={t('account.serverHint')}
          invalid={t('account.serverInvalid')}
          inputMode="url"
        />
      )}
      <FormField
        {...plain}
        name="email"
        label={t('account.email')}
        invalid={t('account.emailInvalid')}
        inputMode="email"
        autoComplete="email"
        onSubmitEditing={() => send()}
      />
      {warning}
      {after}
    </Screen>
  );
}
