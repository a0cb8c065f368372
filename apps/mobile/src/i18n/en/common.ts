import type { ErrorCode, NextStep, Reason, Role, Status } from '@obt/rules';

export const common = {
  appName: 'Oral Bible Translation',
  back: 'Back',
  close: 'Close',
  save: 'Save',
  saved: 'Saved',
  undo: 'Undo',
  next: 'Next',
  done: 'Done',
  tryAgain: 'Try again',
  showMore: 'Show more',
  loading: 'Loading',
  goHome: 'Go to Home',
  someone: 'Someone',
  saveFailed: "That wasn't saved. Free some space on this phone and try again.",
  nameNeeded: 'Type a name, up to 100 letters.',
  notHere: "This isn't on this phone",
  notHereText: 'It may arrive with the next sync.',
  otherTab: 'The app is open in another tab',
  otherTabText: 'Close that tab, and this one will start by itself.',
  startFailed: 'Something went wrong',
  startFailedText: 'Your saved work has not been touched. Try again, and show this message to your admin if it stays.',
  megabytes: '{{amount}} MB',
  recordings_one: '1 recording, {{size}}',
  recordings_other: '{{count}} recordings, {{size}}',
  justNow: 'just now',
  minutesAgo_one: 'a minute ago',
  minutesAgo_other: '{{count}} minutes ago',
  hoursAgo_one: 'an hour ago',
  hoursAgo_other: '{{count}} hours ago',
  dateFormat: 'D MMM YYYY',
};

export const role = {
  translator: 'Translator',
  reviewer: 'Reviewer',
  coordinator: 'Coordinator',
  admin: 'Admin',
} satisfies Record<Role, string>;

export const roleDoes = {
  translator: 'Records passages and back translations.',
  reviewer: 'Listens, answers the check questions, and approves or returns.',
  coordinator: 'Assigns passages, logs in-person checks and gives final approval.',
  admin: 'Manages members, projects and passages, and can coordinate.',
} satisfies Record<Role, string>;

export const status = {
  notStarted: 'Not started',
  recording: 'Recording',
  submitted: 'Submitted',
  inPeerReview: 'In peer review',
  backTranslation: 'Back translation',
  communityCheck: 'Community check',
  consultantCheck: 'Consultant check',
  readyForApproval: 'Ready for approval',
  approved: 'Approved',
} satisfies Record<Status, string>;

export const nextStep = {
  record: 'Record',
  peerReview: 'Peer review',
  recordBackTranslation: 'Record back translation',
  checkBackTranslation: 'Check back translation',
  communityCheck: 'Community check',
  consultantCheck: 'Consultant check',
  finalApproval: 'Final approval',
  done: 'Done',
} satisfies Record<NextStep, string>;

export const step = {
  peer: 'Peer review',
  backTranslation: 'Back translation check',
  community: 'Community check',
  consultant: 'Consultant check',
  final: 'Final approval',
};

export const reason = {
  alreadyDecided: 'This has already been decided.',
  alreadyRecorded:
    'Someone had already recorded this passage, so it stays. Archive whichever passages you no longer need.',
  alreadySubmitted: 'A recording has already been submitted.',
  approved: 'The passage is approved. A coordinator must reopen it first.',
  authorUnknown: "The server doesn't know you in this organization. Ask your admin.",
  badArguments: "This couldn't be read. Check what you entered.",
  forbidden: "Your role doesn't allow this.",
  idTaken: 'This was already saved.',
  keptTakeChanged: 'Someone kept another take. Keep yours again if it is the right one.',
  lastAdmin: 'An organization needs at least one admin.',
  lateDecision: 'The passage had already moved on. Your check is kept in its timeline, marked late.',
  lateSubmission: 'The passage had already moved on. Your recording is kept in its timeline, marked late.',
  memberRemoved: 'That person is no longer a member.',
  needsEarlierWork: 'This rests on earlier work. Restore that first.',
  neverArrived: "This rests on someone else's work that never reached the server, so it is held for an admin.",
  noteNeeded: 'Say or type what should change.',
  notAReviewer: 'That person is not a reviewer.',
  notArrived: "This is waiting for someone else's work to reach the server.",
  notATranslator: 'That person is not a translator.',
  notYours: 'Only the person who recorded this can change it.',
  olderDraft: 'This belongs to an earlier recording of the passage.',
  rightLost: 'Your role has changed, so this is held for an admin to look at.',
  selfReview: 'You recorded this, so someone else must check it.',
  textChanged: 'Someone else changed this text first. Their version is shown.',
  tooNew: 'The server must be updated before it can take this. It is safe on this phone.',
  unplayable: "This take can't be played, so it can't be submitted.",
} satisfies Record<Reason, string>;

export const serverError = {
  unreachable: 'This needs a connection to your server. Connect and try again.',
  alreadyMember: 'That email address belongs to another member of your organization.',
  appTooOld: 'This app is too old for your server. Update the app.',
  audioDamaged: 'The recording was damaged on the way. Try again.',
  audioNotUploaded: "This recording hasn't reached the server yet.",
  badRequest: "The server couldn't read that. Check what you entered.",
  busy: 'The server is busy. Try again in a moment.',
  codeRefused: "Couldn't sign in, try again",
  forbidden: "Your role doesn't allow this.",
  linkInvalid: 'Invite no longer valid',
  mailUnavailable: "This server can't send email. Ask your admin for a QR code.",
  noMp3: "Your server can't make MP3 files, because it lacks ffmpeg. Choose .m4a files, or ask your admin.",
  nothingToExport: 'No passage here has audio that may be exported.',
  notFound: "The server doesn't have this.",
  serverError: 'The server has a problem. Try again later.',
  serverTooOld: 'Your server is too old for this app. Ask your admin to update it.',
  tooLarge: 'That is too large for the server.',
  tooManyTries: 'Too many tries. Wait a while, then try again.',
  unauthorized: 'Sign in again first.',
} satisfies Record<ErrorCode | 'unreachable', string>;
