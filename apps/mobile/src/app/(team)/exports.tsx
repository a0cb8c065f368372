import { Export } from '@/features/export/Export';
import { needing } from '@/shared/guards';

export default needing('coordinate', Export);
