import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type InventoryLine, MAX_STRAW_COUNT } from '@/src/domain/tanks/entities';
import { parseCount } from '@/src/domain/tanks/forms';
import { describeRefusal } from '@/src/hooks/tankChanges';

export type CountType = 'use' | 'restock' | 'recount' | 'move';

interface CountInput {
  /** Null while the text is not an allowed count. */
  count: number | null;
  stepperProps: {
    label: string;
    value: string;
    range: { min: number; max: number };
    hint?: string;
    error?: string;
    onChange: (value: string) => void;
  };
}

/** Holds a typed straw count, and explains either its effect on `line` or why it is refused. */
export function useCountInput(type: CountType, line: InventoryLine): CountInput {
  const { t } = useTranslation();
  const { straws } = line;
  const range = {
    use: { min: 1, max: straws },
    move: { min: 1, max: straws },
    restock: { min: 1, max: MAX_STRAW_COUNT - straws },
    recount: { min: 0, max: MAX_STRAW_COUNT },
  }[type];
  const [value, onChange] = useState(String(type === 'recount' || type === 'move' ? straws : 1));
  const stepperProps = { label: t('tanks.fields.straws'), value, range, onChange };
  const count = parseCount(value);

  if (count !== null && count > range.max && type !== 'recount') {
    const reason = type === 'restock' ? 'tooManyStraws' : 'tooFewStraws';
    const error = describeRefusal({ reason, strawCount: straws }, t);
    return { count: null, stepperProps: { ...stepperProps, error } };
  }
  if (count === null || count < range.min || count > range.max) {
    const error = t('tanks.fields.rangeError', range);
    return { count: null, stepperProps: { ...stepperProps, error } };
  }
  const hint = {
    use: t('tanks.use.result', { straws, count: straws - count }),
    move: t('tanks.use.result', { straws, count: straws - count }),
    restock: t('tanks.restock.result', { straws, total: straws + count }),
    recount: t('tanks.recount.result', { count: straws }),
  }[type];
  return { count, stepperProps: { ...stepperProps, hint } };
}
