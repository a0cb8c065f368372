import type { NextStep, Role, Status, Step } from '@obt/rules';
import type { IconName } from './icons';
import type { ToneName } from './tokens';

/** A stone on a passage's path. */
export type Stage = 'record' | Step | 'final' | 'done';

export interface Look {
  icon: IconName;
  tone: ToneName;
}

export const stageLook = (stage: Stage): Look => ({ icon: stage, tone: stage === 'done' ? 'good' : stage });

export const STAGE_OF_NEXT: Record<NextStep, Stage> = {
  record: 'record',
  peerReview: 'peer',
  recordBackTranslation: 'backTranslation',
  checkBackTranslation: 'backTranslation',
  communityCheck: 'community',
  consultantCheck: 'consultant',
  finalApproval: 'final',
  done: 'done',
};

export const STATUS_LOOK: Record<Status, Look> = {
  notStarted: { icon: 'book', tone: 'plain' },
  recording: stageLook('record'),
  submitted: { icon: 'send', tone: 'peer' },
  inPeerReview: stageLook('peer'),
  backTranslation: stageLook('backTranslation'),
  communityCheck: stageLook('community'),
  consultantCheck: stageLook('consultant'),
  readyForApproval: stageLook('final'),
  approved: stageLook('done'),
};

export const ROLE_LOOK: Record<Role, Look> = {
  translator: stageLook('record'),
  reviewer: stageLook('peer'),
  coordinator: { icon: 'coordinator', tone: 'final' },
  admin: { icon: 'admin', tone: 'river' },
};
