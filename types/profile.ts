import type { Instrument, RelativePath } from './report';

export type Language = 'en' | 'de';
export type LanguagePreference = Language | 'system';

export interface InspectorProfile extends Instrument {
  id: string;
  name: string;
  company: string;
  qualification: string;
  logoUri: RelativePath | null;
}

export type ProfileChanges = Partial<Omit<InspectorProfile, 'id' | 'logoUri'>>;
