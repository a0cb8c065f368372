import { createOrganizationLink } from '@obt/server';
import { fillDemo } from '../../demo/fill';
import { headlessDevice } from '../../demo/headless-device';
import { toTake } from '../../demo/speech';
import { THREE_SENTENCES, VOICE, withPauses } from '../sample';
import { button, chooseFiles, goOffline, openTab, press } from './harness';

/** The demo's team, with a pinned return, a back translation to check and work that is held. */
export async function teamForTour(server) {
  const cast = await fillDemo(server.url, await createOrganizationLink(server.db, Date.now(), 'Demo'));
  const { Translator, Reviewer, Admin } = cast;
  await Admin.sync();
  const { project_id: projectId } = await Admin.phone.db.selectFrom('passage_list').selectAll().executeTakeFirst();
  await Admin.importFiles(projectId, {
    'more.csv': 'reference,text\nMark 1:1-3,[1] One. [2] Two. [3] Three.\nMark 1:4,Four.',
  });
  for (const actor of [Admin, Translator]) await actor.sync();
  const rows = await Admin.phone.db.selectFrom('passage_list').select('id').orderBy('sort_order').execute();
  const [approved, , final, community, back, peer, , fresh, pinned, backCheck] = rows.map(({ id }) => id);
  const draft = toTake(withPauses(THREE_SENTENCES));
  for (const passageId of [pinned, backCheck]) await Translator.record(passageId, VOICE);
  const takeId = await Translator.submit(pinned, draft);
  await Translator.submit(backCheck, draft);
  await Translator.sync();
  await Reviewer.sync();
  const note = { ...(await Reviewer.voiceNote(pinned, VOICE)), about: { pin: { takeId, atMs: 4_500 } } };
  await Reviewer.decide(pinned, 'returned', { notes: [note] });
  await Reviewer.decide(backCheck, 'approved');
  await Reviewer.sync();
  await Translator.sync();
  await Translator.submit(backCheck, VOICE);
  await Translator.sync();
  const leaver = await Admin.invite('translator', 'Demo Leaver With A Rather Long Name', headlessDevice());
  await Admin.sync();
  await Admin.run('removeMember', { memberId: leaver.seat.memberId });
  await Admin.sync();
  await leaver.record(pinned, VOICE);
  await leaver.sync();
  const { languageId } = (await Admin.view(peer)).project;
  const passages = { approved, final, community, back, peer, pinned, backCheck, fresh };
  return { ...cast, passages, takeId, languageId, projectId, invite: await Admin.createInvite('reviewer') };
}

/** Every screen, by who sees it: a name, an address, and what to press there. One with no address goes on from the last. */
export function tourOf({ passages, takeId, projectId, languageId, invite, Translator }, t) {
  const at = (name, rest = '') => `/passage/${passages[name]}${rest}`;
  const tap = (key, values) => (page) => press(page, new RegExp(`^${t(key, values).replace(/[().?]/g, '\\$&')}`));
  const sees = (key, values) => (page) => button(page, t(key, values)).waitFor();
  const first = (page) => page.getByRole('radio').first().click();
  return {
    Nobody: [
      ['language', '/'],
      ['sign-in', '', (page) => page.getByRole('radio', { checked: true }).click()],
      ['scan', '/scan'],
      ['join', `/join/${invite}`],
      ['join-lapsed', `/join/${'x'.repeat(21)}`],
    ],
    Translator: [
      ['home', '/'],
      ['project', `/project/${projectId}`],
      ['keep-offline', '', (page) => page.getByLabel(t('project.keepOffline')).click()],
      ['study', at('fresh')],
      ['term', '', (page) => page.getByRole('link').first().click()],
      ['record-empty', at('fresh', '?tab=record')],
      ['recording', '', (page) => press(page, t('record.record')), (page) => page.getByText('0:02').waitFor()],
      ['record-take', '', tap('record.stop'), sees('record.keep')],
      ['record-kept', '', tap('record.keep'), sees('record.kept')],
      [
        'submitted',
        '',
        tap('record.submit'),
        sees('record.withdraw'),
        sees('sync.badgeLabel', { state: t('sync.synced') }),
      ],
      ['returned', at('pinned', '?tab=record')],
      ['edit', at('pinned', `/edit?takeId=${takeId}`)],
      ['join-takes', at('pinned', '/join?kind=draft')],
      ['verses', at('pinned', '/verses')],
      ['back-translate', at('back', '/back-translate')],
      ['timeline', at('approved', '?tab=checks')],
      ['listen', `/listen/${projectId}?book=JON&chapter=1`],
      ['share', '', tap('exporting.share', { name: t('project.chapter', { book: t('book.JON'), chapter: 1 }) })],
      ['sync', '/sync'],
      ['carry', '/carry'],
      ['settings', '/settings'],
      ['pin', '', tap('account.setPin')],
      ['microphone', '/microphone'],
      ['organizations', '/organizations'],
      ['people', '/people'],
      [
        'hands-free',
        at('back', '/back-translate'),
        (page) => openTab(page, t('record.inOneGo')),
        (page) => press(page, t('record.handsFree'), 'switch'),
      ],
      [
        'sync-offline',
        at('fresh', '?tab=record'),
        goOffline,
        tap('record.withdraw'),
        tap('sync.badgeLabel', { state: t('sync.pending', { count: 1 }) }),
      ],
      [
        'carry-refused',
        '',
        tap('carry.send'),
        (page) => chooseFiles(page, { 'song.stones': 'La la la' }, t('carry.open')),
        (page) => page.getByRole('alert').waitFor(),
      ],
    ],
    Reviewer: [
      ['reviewer-home', '/'],
      ['review', at('peer', '/review')],
      ['review-decide', '', first, ...Array(3).fill(tap('common.next'))],
      ['review-back', at('backCheck', '/review')],
      ['review-community', at('community', '/review')],
    ],
    Admin: [
      ['admin-home', '/'],
      ['final', at('final', '/final')],
      ['in-person', at('community', '/in-person')],
      ['progress', '/progress'],
      ['map', `/progress/${languageId}`],
      ['assign', `/project/${projectId}`, tap('passage.assign')],
      ['export', '/exports'],
      ['export-ready', '', tap('exportFormat.m4a.name'), (page) => page.getByText(/\.zip/).waitFor()],
      ['prompts', '/prompts'],
      ['members', '/members'],
      ['member', `/members/${Translator.seat.memberId}`],
      ['held', '/members/held'],
      ['invite', '/members/invite'],
      ['invite-code', '', tap('team.createInvite')],
      ['setup', '/setup'],
      ['new-project', '/setup/new'],
      ['project-setup', `/setup/${projectId}`],
      [
        'import-preview',
        '',
        (page) =>
          chooseFiles(page, { 'ruth.csv': 'reference,text\nRuth 1:1,Text\n,No reference' }, t('setup.chooseFiles')),
      ],
      ['steps', `/setup/steps?projectId=${projectId}`],
      ['questions', `/setup/questions?projectId=${projectId}&step=peer`],
      ['chapter-audio', `/setup/audio?projectId=${projectId}`],
      ['passage-form', `/setup/passage/${passages.fresh}`],
      ['not-here', '/passage/no-such-passage'],
    ],
  };
}
