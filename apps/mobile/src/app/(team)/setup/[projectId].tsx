import { ProjectSetup } from '@/features/setup/ProjectSetup';
import { needing } from '@/shared/guards';

export default needing('manage', ProjectSetup);
