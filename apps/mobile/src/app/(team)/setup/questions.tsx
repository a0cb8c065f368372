import { Template } from '@/features/setup/Template';
import { needing } from '@/shared/guards';

export default needing('manage', Template);
