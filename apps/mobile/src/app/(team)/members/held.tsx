import { HeldWork } from '@/features/team/HeldWork';
import { needing } from '@/shared/guards';

export default needing('manage', HeldWork);
