import { Prompts } from '@/features/settings/Prompts';
import { needing } from '@/shared/guards';

export default needing('coordinate', Prompts);
