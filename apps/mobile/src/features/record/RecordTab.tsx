import type { PassageView } from '@obt/sync';
import { useCan } from '@/data';
import { PassageScreen } from '@/shared/PassageScreen';
import { RecordBar } from './RecordBar';
import { Takes } from './Takes';
import { workOn } from './work';

export function RecordTab({ view }: { view: PassageView }) {
  const work = workOn(view, 'draft');
  const isOpen = useCan('record') && !work.submission;
  return (
    <PassageScreen view={view} footer={isOpen ? <RecordBar view={view} work={work} /> : undefined}>
      <Takes view={view} work={work} />
    </PassageScreen>
  );
}
