import { Review } from '@/features/review/Review';
import { needing, withPassage } from '@/shared/guards';

export default needing('review', withPassage(Review));
