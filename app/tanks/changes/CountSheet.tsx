import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InventoryLine } from '@/src/domain/tanks/entities';

import { ChangeSheet } from './ChangeSheet';
import { useCountInput } from './useCountInput';
import { CountStepper } from '../CountStepper';

interface CountSheetProps {
  type: 'use' | 'restock' | 'recount';
  line: InventoryLine;
  onClose: () => void;
}

export function CountSheet({ type, line, onClose }: CountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { count, stepperProps } = useCountInput(type, line);
  const title = t(`tanks.${type}.title`);
  return (
    <ChangeSheet
      title={title}
      line={line}
      operation={count === null ? null : { type, lineId: line.id, count }}
      noteLabel={type === 'use' ? t('tanks.use.note') : undefined}
      submitLabel={count === null ? title : t(`tanks.${type}.submit`, { count })}
      successMessage={t(`tanks.${type}.done`, { count: count ?? 0, bull: line.bullLabel })}
      onClose={onClose}
    >
      <CountStepper isLarge {...stepperProps} />
    </ChangeSheet>
  );
}
