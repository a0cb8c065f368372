import { EditPassage } from '@/features/setup/PassageForm';
import { needing, withPassage } from '@/shared/guards';

export default needing('manage', withPassage(EditPassage));
