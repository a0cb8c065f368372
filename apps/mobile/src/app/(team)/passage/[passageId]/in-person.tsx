import { InPerson } from '@/features/review/InPerson';
import { needing, withPassage } from '@/shared/guards';

export default needing('coordinate', withPassage(InPerson));
