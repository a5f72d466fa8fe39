import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useHasReminderPermission,
  useRequestReminderPermission,
} from '@/src/hooks/reminderPermission';
import { useServices } from '@/src/services';

import { BorderedGroup } from './BorderedGroup';
import { NoticeBar } from './NoticeBar';
import { ToggleItem, type ToggleItemProps } from './ToggleItem';

interface ReminderGroupProps extends ToggleItemProps {
  deniedMessage: string;
  allowLabel: string;
  /** Rows above the switch. */
  children?: ReactNode;
}

/** A switch that turns on only with the notification permission, and warns while that is missing. */
export function ReminderGroup(props: ReminderGroupProps): ReactElement {
  const { deniedMessage, allowLabel, children, onChange, ...toggleProps } = props;
  const { t } = useTranslation();
  const { links } = useServices();
  const hasPermission = useHasReminderPermission();
  const requestPermission = useRequestReminderPermission();
  const wasDenied = requestPermission.data === false;

  const enableReminders = (): void =>
    requestPermission.mutate(undefined, { onSuccess: (isGranted) => isGranted && onChange(true) });

  return (
    <>
      <BorderedGroup>
        {children}
        <ToggleItem
          {...toggleProps}
          onChange={(isOn) => (isOn ? enableReminders() : onChange(false))}
        />
      </BorderedGroup>
      {hasPermission === false && (wasDenied || toggleProps.isOn) && (
        <NoticeBar
          isError
          icon="bell-off-outline"
          message={deniedMessage}
          // Imported data can have reminders on before this phone has requested the permission.
          action={
            wasDenied
              ? { label: t('common.openSettings'), onPress: () => links.openSystemSettings() }
              : { label: allowLabel, onPress: () => requestPermission.mutate() }
          }
        />
      )}
    </>
  );
}
