import type { Missing } from '@obt/rules';
import type { Selection } from './selection';
import { overlappingIn, uncutIn, type Track } from './tracks';

const WHY: Record<Missing['why'], string> = {
  notRecorded: 'no take is kept',
  notApproved: 'not approved',
  audioElsewhere: 'its audio has not reached the server',
  unreadable: "its audio can't be decoded",
  noBook: 'it names no book, which this format needs',
  inOtherChapter: 'it is in the chapter where it begins',
};

export const describeMissing = ({ reference, why }: Missing) => `${reference}: ${WHY[why]}`;

/** The text file that goes with every export of audio. */
export function aboutText(
  { title, project }: Selection,
  tracks: Track[],
  missing: Missing[],
  byChapter: boolean,
): string {
  const references = (pieces: Track['pieces']) => [...new Set(pieces.map(({ passage }) => passage.reference))];
  const section = (heading: string, lines: string[]) => (lines.length > 0 ? ['', heading, ...lines] : []);
  return [
    title,
    ...section(
      'DRAFTS, which are not approved:',
      references(tracks.flatMap(({ pieces }) => pieces).filter(({ isDraft }) => isDraft)),
    ),
    ...section('Missing:', missing.length > 0 ? missing.map(describeMissing) : ['Nothing.']),
    ...section(
      'Whole in the chapter where they begin, since their verses are not marked:',
      references(byChapter ? tracks.flatMap(uncutIn) : []),
    ),
    ...section('With verses that an earlier passage has too:', references(overlappingIn(tracks))),
    ...section('Translated with the help of:', project.credits ? project.credits.split('\n') : []),
    '',
  ].join('\r\n');
}
