import { useContext } from 'react';

import { FieldFrame } from './FieldFrame';
import { ReadOnlyContext } from './FormContext';
import { ReadOnlyField } from './ReadOnlyField';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

/** One of a few options, all in view. */
export function ChoiceField<Value>({
  name,
  ...controlProps
}: SegmentedControlProps<Value> & { name: string }) {
  const isReadOnly = useContext(ReadOnlyContext);
  const { label, segments, value } = controlProps;

  if (isReadOnly) {
    const segment = segments.find((candidate) => candidate.value === value);
    const text = segment?.accessibilityLabel ?? segment?.label ?? '';
    return <ReadOnlyField name={name} label={label} text={text} />;
  }
  return (
    <FieldFrame name={name} label={label}>
      <SegmentedControl {...controlProps} />
    </FieldFrame>
  );
}
