export type VoiceServices = object;

export const voiceServices: VoiceServices = {};
