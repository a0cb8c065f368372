import { NewProject } from '@/features/setup/NewProject';
import { needing } from '@/shared/guards';

export default needing('manage', NewProject);
