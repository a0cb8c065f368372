import { RecordTab } from '@/features/record/RecordTab';
import { ChecksTab } from '@/features/review/ChecksTab';
import { StudyTab } from '@/features/study/StudyTab';
import { withPassage } from '@/shared/guards';
import { passageTabs } from '@/shared/PassageScreen';

export default withPassage(passageTabs({ study: StudyTab, record: RecordTab, checks: ChecksTab }));
