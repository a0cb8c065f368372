import { Setup } from '@/features/setup/Setup';
import { needing } from '@/shared/guards';

export default needing('manage', Setup);
