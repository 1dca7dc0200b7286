import { useState } from 'react';
import type { ReactElement } from 'react';

import { Row } from '@/components/common';
import type { ChooserProps, IconName } from '@/components/common';
import { ChoiceBoxes } from '@/components/form';
import { Sheet } from '@/components/modal';

/** A setting that shows its value, and opens a sheet to choose another. */
export function ChoiceRow<Value>({
  icon,
  onChange,
  ...choice
}: ChooserProps<Value> & { icon: IconName }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={choice.label}
        subtitle={choice.options.find((option) => option.value === choice.value)?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet title={choice.label} open={open} onClose={() => setOpen(false)}>
        <ChoiceBoxes
          {...choice}
          stacked
          onChange={(value) => {
            setOpen(false);
            onChange(value);
          }}
        />
      </Sheet>
    </>
  );
}
