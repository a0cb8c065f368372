import type { ExportFormat, Missing } from '@obt/rules';

export const exporting = {
  title: 'Export',
  passage: 'Export this passage',
  project: 'Project',
  what: 'What is it for?',
  drafts: 'Add drafts',
  draftsText: 'Takes that are not approved. Their files are marked DRAFT.',
  draftMark: 'DRAFT',
  making: 'Making the file',
  converting: 'Converting: {{done}} of {{total}}',
  download: 'Download {{size}}',
  missing_one: 'One passage is missing',
  missing_other: '{{count}} passages are missing',
  nothingMissing: 'No passage is missing.',
  share: 'Share {{name}}',
  shareFile: 'Share the audio',
  shareRest: 'Share the rest',
  joining: 'Joining the passages',
  nothingToShare: 'There is no approved audio to share yet.',
  formatsDiffer: 'These passages were recorded on phones with different sound settings. Share them one at a time.',
};

export const exportFormat = {
  chapters: { name: 'Memory cards, by chapter', text: 'MP3 files with even loudness' },
  passages: { name: 'Memory cards, by passage', text: 'MP3 files with even loudness' },
  m4a: { name: 'Phones and computers', text: '.m4a files, as they were recorded' },
  'app-builder': { name: 'Scripture App Builder', text: 'Chapters with timing files' },
  burrito: { name: 'Scripture Burrito', text: 'For other translation tools' },
  record: { name: 'Checking record', text: 'A page to print' },
  'record-csv': { name: 'Checking record as CSV', text: 'For a spreadsheet' },
} satisfies Record<ExportFormat, object>;

export const missing = {
  notRecorded: 'No take is kept',
  notApproved: 'Not approved',
  audioElsewhere: "Its audio hasn't arrived",
  unreadable: "Its audio can't be read",
  noBook: 'It names no book of the Bible',
  inOtherChapter: 'It goes with the chapter where it begins',
} satisfies Record<Missing['why'], string>;

export const verses = {
  title: 'Mark the verses',
  hint: 'Play, and tap when you hear the next verse begin.',
  starts: 'Verse {{verse}} starts here',
  remove: 'Remove the mark of verse {{verse}}',
  none: 'This passage has no verses to mark',
};
