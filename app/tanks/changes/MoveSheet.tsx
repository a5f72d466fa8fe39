import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InventoryLine, StrawLocation, Tank } from '@/src/domain/tanks/entities';
import { isSameLocation } from '@/src/domain/tanks/inventory';

import { ChangeSheet } from './ChangeSheet';
import { useCountInput } from './useCountInput';
import { CountStepper } from '../CountStepper';
import { LocationFields } from '../LocationFields';

interface MoveSheetProps {
  line: InventoryLine;
  tanks: Tank[];
  onClose: () => void;
}

export function MoveSheet({ line, tanks, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const { count, stepperProps } = useCountInput('move', line);
  const { tankId, canister, cane } = line;
  const [location, setLocation] = useState<StrawLocation>({ tankId, canister, cane });
  const [isRefused, setIsRefused] = useState(false);
  const target = { ...location, cane: location.cane.trim() };
  const isUnmoved = isSameLocation(line, target);

  return (
    <ChangeSheet
      title={t('tanks.move.title')}
      line={line}
      operation={
        count === null || isUnmoved ? null : { type: 'move', lineId: line.id, count, target }
      }
      submitLabel={count === null ? t('tanks.move.title') : t('tanks.move.submit', { count })}
      successMessage={t('tanks.move.done', { count: count ?? 0, bull: line.bullLabel })}
      onRefused={() => setIsRefused(true)}
      onClose={onClose}
    >
      <CountStepper {...stepperProps} />
      <LocationFields
        tanks={tanks}
        value={location}
        error={isRefused && isUnmoved ? t('tanks.refusals.sameLocation') : undefined}
        onChange={setLocation}
      />
    </ChangeSheet>
  );
}
