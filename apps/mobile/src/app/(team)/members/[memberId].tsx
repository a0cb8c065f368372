import { MemberDetails } from '@/features/team/MemberDetails';
import { needing } from '@/shared/guards';

export default needing('manage', MemberDetails);
