import type { Language } from '@/types/profile';
import type {
  Inverter,
  ModuleSpec,
  OrderedRow,
  ReportContent,
  StringMeasurement,
  Verdict,
} from '@/types/report';

export type LocalizedText = Record<Language, string>;

export interface SampleFinding {
  verdict?: Verdict;
  note?: LocalizedText;
  photoCount?: number;
  /** Caption of the item's first photo. */
  caption?: LocalizedText;
}

/** An invented site. Every MPPT has `stringsPerMppt` strings of `moduleCount` modules. */
export interface SampleSite {
  report: Partial<ReportContent> & Pick<ReportContent, 'inspectionDate'>;
  weather: LocalizedText;
  remarks: LocalizedText;
  customerSignature: { printedName: string; words: string[] };
  moduleSpec: Omit<ModuleSpec, keyof OrderedRow>;
  inverters: (Omit<Inverter, keyof OrderedRow> & { mpptCount: number })[];
  stringsPerMppt: number;
  moduleCount: number;
  irradianceWm2: number;
  moduleTempC: number;
  /** Readings that replace the generated, intact ones. */
  readingsByLabel: Record<string, Partial<StringMeasurement>>;
  findingsByTemplateKey: Record<string, SampleFinding>;
}
