import { zodResolver } from '@hookform/resolvers/zod';
import { fields, type Link } from '@obt/rules';
import type { Person } from '@obt/sync';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { serverErrorText, usePhone } from '@/data';
import { useTranslation } from '@/i18n/words';
import { LanguageRow } from '@/shared/Languages';
import { Banner, Button, Choices, EmptyState, FormField, ROLE_LOOK, Row, Screen, Tag, Text } from '@/ui';
import { useEnter } from './enter';
import { nameOfPerson } from './People';

interface Props {
  link: Link;
  token: string;
  serverUrl: string;
  signedIn: Person | null;
}

export function JoinForm({ link, token, serverUrl, ...props }: Props) {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const enter = useEnter();
  // Joining changes who is signed in, which must not redraw the form on its way out.
  const [signedIn] = useState(props.signedIn);
  const [problem, setProblem] = useState<string>();
  // On a shared phone, an invite to an organization that its user is already in is most likely for someone else.
  const [joinsAsSelf, setJoinsAsSelf] = useState(
    signedIn !== null && !signedIn.memberships.some(({ organization }) => organization.name === link.orgName),
  );
  const ownName = signedIn?.memberships[0]?.member.displayName ?? '';
  const form = useForm({
    resolver: zodResolver(z.object({ displayName: fields.name, orgName: fields.name })),
    defaultValues: {
      displayName: link.kind === 'signIn' ? link.displayName : joinsAsSelf ? ownName : '',
      orgName: link.orgName ?? '',
    },
  });

  const accept = form.handleSubmit(async (names) => {
    const userId = joinsAsSelf && link.kind !== 'signIn' ? signedIn?.userId : undefined;
    try {
      await accounts.acceptLink({ serverUrl, token, userId, ...names });
      await enter('/');
    } catch (error) {
      setProblem(serverErrorText(t, error));
    }
  });

  const label = {
    invite: t('account.join'),
    newOrganization: t('account.createOrganization'),
    signIn: t('account.continueAs', { name: form.getValues('displayName') }),
  }[link.kind];
  const named = { control: form.control, invalid: t('common.nameNeeded'), autoCapitalize: 'words' } as const;
  return (
    <Screen
      help="join"
      title={t(link.kind === 'newOrganization' ? 'account.newOrganization' : 'account.join')}
      start={router.canGoBack() ? undefined : null}
      footer={<Button kind="main" icon="check" label={label} onPress={accept} />}
    >
      {link.kind === 'invite' && (
        <EmptyState {...ROLE_LOOK[link.role]} title={link.orgName}>
          <Row gap="s" centered wrap>
            <Text quiet>{t('account.invitedAs')}</Text>
            <Tag label={t(`role.${link.role}`)} {...ROLE_LOOK[link.role]} />
          </Row>
          <Text quiet centered>
            {t(`roleDoes.${link.role}`)}
          </Text>
        </EmptyState>
      )}
      {link.kind === 'signIn' && <EmptyState icon="phone" title={link.orgName} text={t('account.signInLinkText')} />}
      {link.kind === 'newOrganization' && (
        <>
          <EmptyState icon="buildings" text={t('account.newOrganizationText')} />
          <FormField {...named} name="orgName" label={t('account.orgName')} />
        </>
      )}
      {link.kind !== 'signIn' && signedIn && (
        <Choices
          label={t('account.whoJoins')}
          choices={[
            { value: true, label: nameOfPerson(t, signedIn) },
            { value: false, label: t('account.someoneElse') },
          ]}
          value={joinsAsSelf}
          onChange={(self) => {
            setJoinsAsSelf(self);
            form.setValue('displayName', self ? ownName : '');
          }}
        />
      )}
      {link.kind !== 'signIn' && (
        <FormField
          {...named}
          name="displayName"
          label={t('account.yourName')}
          hint={t('account.yourNameHint')}
          onSubmitEditing={() => accept()}
        />
      )}
      {problem && <Banner icon="warning" tone="danger" text={problem} />}
      {link.kind !== 'signIn' && !joinsAsSelf && (
        <Button
          kind="bare"
          icon="email"
          label={t('account.useEmail')}
          onPress={() => router.push({ pathname: '/sign-in', params: { token, server: serverUrl } })}
        />
      )}
      <LanguageRow />
    </Screen>
  );
}
