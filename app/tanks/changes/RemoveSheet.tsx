import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { InventoryLine } from '@/src/domain/tanks/entities';

import { ChangeSheet } from './ChangeSheet';

export function RemoveSheet(props: { line: InventoryLine; onClose: () => void }): ReactElement {
  const { line, onClose } = props;
  const { t } = useTranslation();
  return (
    <ChangeSheet
      title={t('tanks.remove.title')}
      line={line}
      operation={{ type: 'remove', lineId: line.id }}
      submitLabel={t('tanks.remove.submit')}
      successMessage={t('tanks.remove.done', { bull: line.bullLabel })}
      onClose={onClose}
    >
      <AppText color="secondary">{t('tanks.remove.message', { count: line.straws })}</AppText>
    </ChangeSheet>
  );
}
