import { DEFAULT_STEPS, stepToReview, type ArgsOf, type CommandCall, type CommandName, type Role } from '@obt/rules';
import { planImport } from '@obt/scripture/import';
import { listContent, Phone, readPassage, readPresence, type Device, type Recording, type Seat } from '@obt/sync';

type Audio = Pick<Recording, 'bytes' | 'format' | 'durationMs'>;
type Decision = Partial<Pick<ArgsOf<'decideCheck'>, 'questions' | 'answers' | 'notes'>>;

/** A team member who works through a real phone, without its screens. */
export class Actor {
  private constructor(
    readonly phone: Phone,
    readonly seat: Seat,
    readonly serverUrl: string,
  ) {}

  static async join(where: Device | Phone, serverUrl: string, token: string, displayName: string, orgName?: string) {
    const phone = where instanceof Phone ? where : await Phone.open(where);
    await phone.accounts.acceptLink({ serverUrl, token, displayName, orgName });
    await phone.sync.now();
    const { membership } = await readPresence(phone.db);
    if (!membership) throw new Error(`${displayName} did not get in`);
    const { userId, orgId, memberId } = membership;
    return new Actor(phone, { userId, orgId, memberId }, serverUrl);
  }

  sync(): Promise<void> {
    return this.phone.sync.now();
  }

  run<Name extends CommandName>(command: Name, args: ArgsOf<Name>): Promise<void> {
    return this.runAll([{ command, args } as CommandCall]);
  }

  async view(passageId: string) {
    const view = await readPassage(this.phone.db, this.seat, passageId);
    if (!view) throw new Error('This phone lacks the passage');
    return view;
  }

  async createInvite(role: Role, terms = { validDays: 1, maxUses: 1 }): Promise<string> {
    const { token, tokenHash } = await this.phone.accounts.newInviteToken();
    await this.run('createInvite', { inviteId: this.phone.newId(), tokenHash, role, ...terms });
    await this.sync();
    return token;
  }

  async invite(role: Role, displayName: string, where: Device | Phone): Promise<Actor> {
    return Actor.join(where, this.serverUrl, await this.createInvite(role), displayName);
  }

  /** Gives the ids of the project and of its passages. */
  async importProject(language: string, name: string, csv: string) {
    const [languageId, projectId] = [this.phone.newId(), this.phone.newId()];
    await this.run('saveLanguage', { languageId, name: language, code: '' });
    await this.run('createProject', { projectId, languageId, name, steps: DEFAULT_STEPS });
    const { planned } = await this.importFiles(projectId, { 'passages.csv': csv });
    return { languageId, projectId, passageIds: planned.map(({ passageId }) => passageId) };
  }

  /** Takes each file's text by its name. */
  async importFiles(projectId: string, texts: Record<string, string>) {
    const files = Object.entries(texts).map(([name, text]) => ({
      name,
      size: text.length,
      bytes: async () => Buffer.from(text),
    }));
    const existing = await listContent(this.phone.db, this.seat, projectId);
    const plan = await planImport(files, { id: projectId, credits: '' }, existing, this.phone.device);
    await this.runAll(plan.calls);
    return plan;
  }

  /** Records a draft or, when that is the next step, a back translation. */
  async record(passageId: string, audio: Audio): Promise<string> {
    const { standing, text } = await this.view(passageId);
    const isBack = standing.step === 'backTranslation';
    const basisId = isBack ? standing.draft?.id : text?.sourceEditId;
    const args = {
      passageId,
      takeId: this.phone.newId(),
      kind: isBack ? 'backTranslation' : 'draft',
      basisId,
    } as const;
    await this.phone.saveRecording(this.seat, { command: 'recordTake', args, ...audio });
    return args.takeId;
  }

  async submit(passageId: string, audio: Audio): Promise<string> {
    const takeId = await this.record(passageId, audio);
    const isBack = (await this.view(passageId)).standing.step === 'backTranslation';
    await this.run('keepTake', { passageId, takeId });
    await this.run(isBack ? 'submitBackTranslation' : 'submitDraft', {
      passageId,
      takeId,
      submissionId: this.phone.newId(),
    });
    return takeId;
  }

  async voiceNote(passageId: string, audio: Audio) {
    const takeId = this.phone.newId();
    await this.phone.saveRecording(this.seat, { command: 'recordNote', args: { passageId, takeId }, ...audio });
    return { id: this.phone.newId(), takeId };
  }

  /** Decides whichever check is next, or gives the final decision. */
  async decide(passageId: string, outcome: 'approved' | 'returned', said: Decision = {}): Promise<void> {
    const { passage, standing } = await this.view(passageId);
    const step = stepToReview(passage);
    const args = {
      passageId,
      checkId: this.phone.newId(),
      submissionId: standing.draft?.id ?? '',
      outcome,
      notes: [],
      ...said,
    };
    if (!step) return this.run('decideFinal', args);
    const backSubmissionId = (step === 'backTranslation' && standing.back?.id) || null;
    return this.run('decideCheck', { questions: [], answers: {}, ...args, step, backSubmissionId });
  }

  async runAll(calls: CommandCall[]): Promise<void> {
    const result = await this.phone.runAll(this.seat, calls);
    if (result.status !== 'accepted') throw new Error(`${calls[0]?.command}: ${result.reason}`);
  }
}

export interface Cast {
  translator: Actor;
  backTranslator: Actor;
  reviewer: Actor;
  coordinator: Actor;
}

/** Has the team do a passage's steps, approving each, until this one is next. */
export async function advance(
  cast: Cast,
  passageId: string,
  until: string,
  voice: (isBack: boolean) => Audio,
): Promise<void> {
  for (;;) {
    await cast.coordinator.sync();
    const { next } = (await cast.coordinator.view(passageId)).passage;
    if (next === until || next === 'done') return;
    const recorder = { record: cast.translator, recordBackTranslation: cast.backTranslator }[next as string];
    const actor = recorder ?? (next === 'finalApproval' ? cast.coordinator : cast.reviewer);
    await actor.sync();
    await (recorder ? actor.submit(passageId, voice(next !== 'record')) : actor.decide(passageId, 'approved'));
    await actor.sync();
  }
}
