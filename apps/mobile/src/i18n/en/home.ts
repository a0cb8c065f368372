import type { Flag } from '@obt/rules';

export const home = {
  nextSteps: 'My next steps',
  nothingWaits: 'Nothing is waiting for you',
  projects: 'Projects',
  noProjects: 'No projects yet, create one',
  noProjectsText: 'Add the passages that your team will translate.',
  waitingForAdmin: 'Waiting for your admin',
  waitingForAdminText: 'Passages appear here once your admin has added them.',
  newProject: 'New project',
  doStep: '{{step}}: {{reference}}',
  flagged: 'Needs a look',
  approvedOf: '{{approved}} of {{total}} approved',
  setup: 'Project setup',
  notices_one: 'One change did not go through as you made it',
  notices_other: '{{count}} changes did not go through as you made them',
  seeWhy: 'See why',
  returned: 'Returned',
};

export const project = {
  allStatuses: 'All statuses',
  status: 'Status',
  assignedToMe: 'Assigned to me',
  book: 'Book',
  allBooks: 'All books',
  otherBook: 'Other',
  chapter: '{{book}} {{chapter}}',
  next: 'Next: {{step}}',
  empty: 'No passages yet',
  import: 'Import passages',
  noMatch: 'No passage matches',
  clearFilters: 'Clear filters',
  keepOffline: 'Keep offline',
  keepOfflineText:
    "Keeps this project's submitted recordings and voice notes, and your own takes, on this phone. New ones follow.",
  startKeeping: 'Keep it on this phone',
  stopKeeping: 'Stop keeping it',
  allHere: 'All of its audio is on this phone.',
};

export const flag = {
  lateReturn: 'A late check returned this passage',
  lateSubmission: 'Another recording was submitted late',
  sourceChanged: 'The source text changed after recording',
} satisfies Record<Flag, string>;

export const progress = {
  title: 'Progress',
  percent: '{{percent}}%',
  updated: 'Last update {{when}}',
  count: '{{status}}: {{passages}}',
  empty: 'Nothing to show yet',
  emptyText: 'Progress appears when a project has passages.',
};
