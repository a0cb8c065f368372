import { LanguageDetail } from '@/features/progress/LanguageDetail';
import { needing } from '@/shared/guards';

export default needing('coordinate', LanguageDetail);
