import type { VoiceServices } from '@/platform/voice/voiceServices';

export const browserVoiceServices: VoiceServices = {};
