import { Members } from '@/features/team/Members';
import { needing } from '@/shared/guards';

export default needing('manage', Members);
