import { EditTake } from '@/features/record/EditTake';
import { needing, withPassage } from '@/shared/guards';

export default needing('record', withPassage(EditTake));
