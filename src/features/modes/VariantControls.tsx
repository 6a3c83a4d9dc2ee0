import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getVariant, getVariants } from '@/domain/modeCombinations';
import type { Mode } from '@/domain/modes';
import { modesStrings } from '@/i18n/modesStrings';

const ORDER_OPTIONS = [
  { value: false, label: modesStrings.orderNames.forward },
  { value: true, label: modesStrings.orderNames.crab },
];

interface VariantControlsProps {
  mode: Mode;
  onChange: (mode: Mode) => void;
}

/** Chooses among the variants of a workshop combination. */
export function VariantControls({ mode, onChange }: VariantControlsProps): ReactElement {
  const objectOptions = getVariants(mode)
    .filter(({ crab }) => crab === mode.crab)
    .map(({ objects }) => ({ value: objects, label: String(objects) }));
  return (
    <>
      <SectionLabel>{modesStrings.order}</SectionLabel>
      <SegmentedControl
        label={modesStrings.order}
        options={ORDER_OPTIONS}
        value={mode.crab}
        onChange={(crab) => onChange(getVariant(mode, { crab }))}
      />
      {objectOptions.length > 1 && (
        <>
          <SectionLabel>{modesStrings.objects}</SectionLabel>
          <SegmentedControl
            label={modesStrings.objects}
            options={objectOptions}
            value={mode.objects}
            onChange={(objects) => onChange(getVariant(mode, { objects }))}
          />
        </>
      )}
    </>
  );
}
