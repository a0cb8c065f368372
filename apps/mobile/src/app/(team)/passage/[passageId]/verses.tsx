import { MarkVerses } from '@/features/record/MarkVerses';
import { needing, withPassage } from '@/shared/guards';

export default needing('record', withPassage(MarkVerses));
