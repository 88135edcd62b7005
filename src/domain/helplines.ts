export interface Helpline {
  phoneNumber: string;
  textNumber?: string;
  /** The key to press in the helpline's phone menu. */
  menuOption?: number;
  emergencyNumber: string;
}

export const HELPLINE_COUNTRIES = [
  'AR',
  'AU',
  'CA',
  'CL',
  'CO',
  'ES',
  'GB',
  'IE',
  'MX',
  'NZ',
  'PE',
  'US',
] as const;

export type HelplineCountry = (typeof HELPLINE_COUNTRIES)[number];

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

export const HELPLINES: Record<HelplineCountry, Helpline> = {
  AR: { phoneNumber: '0800 999 0091', emergencyNumber: '911' },
  AU: { phoneNumber: '13 11 14', textNumber: '0477 13 11 14', emergencyNumber: '000' },
  CA: { phoneNumber: '988', textNumber: '988', emergencyNumber: '911' },
  CL: { phoneNumber: '*4141', emergencyNumber: '131' },
  CO: { phoneNumber: '106', emergencyNumber: '123' },
  ES: { phoneNumber: '024', emergencyNumber: '112' },
  GB: { phoneNumber: '116 123', emergencyNumber: '999' },
  IE: { phoneNumber: '116 123', emergencyNumber: '112' },
  MX: { phoneNumber: '800 911 2000', emergencyNumber: '911' },
  NZ: { phoneNumber: '1737', textNumber: '1737', emergencyNumber: '111' },
  PE: { phoneNumber: '113', menuOption: 5, emergencyNumber: '105' },
  US: { phoneNumber: '988', textNumber: '988', emergencyNumber: '911' },
};

export function findHelplineCountry(regionCode: string | null): HelplineCountry | undefined {
  return HELPLINE_COUNTRIES.find((country) => country === regionCode);
}

export function buildPhoneUrl(scheme: 'tel' | 'sms', phoneNumber: string): string {
  return `${scheme}:${phoneNumber.replaceAll(' ', '')}`;
}
