import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '../layout/Card';
import { Sheet } from '../layout/Sheet';
import { CheckRow } from './CheckRow';
import { LinkRow } from './LinkRow';

export interface SelectOption<T> {
  value: T;
  label: string;
  detail?: string;
}

interface SelectRowProps<T> {
  label: string;
  options: readonly SelectOption<T>[];
  value: T;
  valueText: string;
  onChange(value: T): void;
}

/** A row that shows the current choice and opens a sheet of the others. */
export function SelectRow<T extends string>({
  label,
  options,
  value,
  valueText,
  onChange,
}: SelectRowProps<T>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow label={label} value={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            <Card isDivided>
              {options.map((option) => (
                <CheckRow
                  key={option.value}
                  role="radio"
                  label={option.label}
                  detail={option.detail}
                  isChecked={option.value === value}
                  onPress={() => {
                    onChange(option.value);
                    setIsOpen(false);
                  }}
                />
              ))}
            </Card>
          </View>
        </Sheet>
      )}
    </>
  );
}
