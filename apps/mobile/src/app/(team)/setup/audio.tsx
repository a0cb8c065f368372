import { ChapterAudio } from '@/features/setup/ChapterAudio';
import { needing } from '@/shared/guards';

export default needing('manage', ChapterAudio);
