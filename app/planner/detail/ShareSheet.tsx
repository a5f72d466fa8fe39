import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import type { Plan } from '@/src/domain/plan';
import { useSendPlan } from '@/src/hooks/backupExport';
import { usePlanText } from '@/src/hooks/planText';
import { useShareText, useShareTextFile } from '@/src/hooks/sharing';
import { buildIcsFile } from '@/src/i18n/planEvents';
import { buildPlanSummary } from '@/src/i18n/planSummary';

interface ShareSheetProps {
  plan: Plan;
  isOpen: boolean;
  onClose: () => void;
}

export function ShareSheet({ plan, isOpen, onClose }: ShareSheetProps): ReactElement | null {
  const text = usePlanText();
  const { t } = text;
  const shareText = useShareText();
  const shareFile = useShareTextFile();
  const sendPlan = useSendPlan();
  if (!isOpen) return null;

  const actions: SheetAction[] = [
    {
      icon: 'message-text-outline',
      title: t('planner.share.text'),
      subtitle: t('planner.share.textDetail'),
      onPress: () => shareText.mutate({ title: plan.name, message: buildPlanSummary(plan, text) }),
    },
    {
      icon: 'calendar-export-outline',
      title: t('planner.share.ics'),
      subtitle: t('planner.share.icsDetail'),
      onPress: () =>
        shareFile.mutate({
          title: plan.name,
          extension: 'ics',
          mimeType: 'text/calendar',
          text: buildIcsFile(plan, text),
        }),
    },
    {
      icon: 'cellphone-arrow-down',
      title: t('backup.send'),
      subtitle: t('backup.sendPlanHint'),
      onPress: () => sendPlan.mutate(plan),
    },
  ];
  return <ActionSheet title={t('planner.share.title')} actions={actions} onClose={onClose} />;
}
