import { BackTranslate } from '@/features/record/BackTranslate';
import { needing, withPassage } from '@/shared/guards';

export default needing('record', withPassage(BackTranslate));
