import { Progress } from '@/features/progress/Progress';
import { needing } from '@/shared/guards';

export default needing('coordinate', Progress);
