import { FinalDecision } from '@/features/review/FinalDecision';
import { needing, withPassage } from '@/shared/guards';

export default needing('coordinate', withPassage(FinalDecision));
