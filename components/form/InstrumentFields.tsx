import { useTranslation } from 'react-i18next';

import type { Instrument } from '@/types/report';

import { DateField } from './DateField';
import { FieldRow } from './FieldRow';
import { TextField } from './TextField';

export const INSTRUMENT_FIELD_ORDER = ['instrumentMake', 'instrumentModel', 'instrumentSerial'];

interface InstrumentFieldsProps {
  instrument: Instrument;
  onChange(name: keyof Instrument, value: Instrument[keyof Instrument]): void;
}

export function InstrumentFields({ instrument, onChange }: InstrumentFieldsProps) {
  const { t } = useTranslation();
  const textProps = { onChange, autoCorrect: false };
  return (
    <>
      <FieldRow>
        <TextField
          name="instrumentMake"
          label={t('instrument.make')}
          value={instrument.instrumentMake}
          {...textProps}
        />
        <TextField
          name="instrumentModel"
          label={t('field.model')}
          value={instrument.instrumentModel}
          {...textProps}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          name="instrumentSerial"
          value={instrument.instrumentSerial}
          autoCapitalize="characters"
          {...textProps}
        />
        <DateField
          name="calibrationDate"
          value={instrument.calibrationDate}
          onChange={onChange}
          onClear={onChange}
        />
      </FieldRow>
    </>
  );
}
