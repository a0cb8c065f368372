import { NewPassage } from '@/features/setup/PassageForm';
import { needing } from '@/shared/guards';

export default needing('manage', NewPassage);
