import { JoinTakes } from '@/features/record/JoinTakes';
import { needing, withPassage } from '@/shared/guards';

export default needing('record', withPassage(JoinTakes));
