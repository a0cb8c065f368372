import { Steps } from '@/features/setup/Steps';
import { needing } from '@/shared/guards';

export default needing('manage', Steps);
