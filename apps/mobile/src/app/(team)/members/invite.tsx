import { NewInvite } from '@/features/team/NewInvite';
import { needing } from '@/shared/guards';

export default needing('manage', NewInvite);
