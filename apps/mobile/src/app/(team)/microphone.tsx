export { MicrophoneSettings as default } from '@/features/settings/MicrophoneSettings';
