import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { NoticeBar } from '@/components/NoticeBar';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { parseRecounts } from '@/src/domain/backup/counts';
import { type ImportPreview, listOtherTankNames } from '@/src/domain/backup/preview';
import type { ImportRecord } from '@/src/domain/backup/undo';
import { useApplyImport, useLastImport } from '@/src/hooks/backupImport';
import { useDiscardGuard } from '@/src/hooks/discardGuard';
import { showErrorNotice, showNotice } from '@/src/hooks/notices';
import { usePlanText } from '@/src/hooks/planText';
import { requestConfirmation } from '@/src/stores/confirmation';

import { listChangeGroups } from './changeGroups';
import { ChangeList } from './ChangeList';
import { RecountFields } from './RecountFields';
import { useAppNavigation } from '../../navigation/types';

function getAction({ source }: ImportPreview): 'import' | 'undo' | 'redo' {
  if ('file' in source) return 'import';
  return source.record.isUndone ? 'redo' : 'undo';
}

export function ImportReview({ preview }: { preview: ImportPreview }): ReactElement {
  const { source, scope, name, recountRequests, discardsLocalChanges } = preview;
  const { t } = useTranslation();
  const text = usePlanText();
  const navigation = useAppNavigation();
  const applyImport = useApplyImport();
  const { data: lastImport } = useLastImport();
  const [countTexts, setCountTexts] = useState<Record<string, string>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { allowExit } = useDiscardGuard(Object.values(countTexts).some(Boolean));

  const action = getAction(preview);
  const actionLabel = t(`backup.actions.${action}.${scope.kind}`);
  const counts = parseRecounts(countTexts);
  const localChangesMessage = t(
    `backup.localChanges.${action === 'import' ? (scope.kind === 'plan' ? 'plan' : 'all') : 'undo'}`,
  );
  const otherTankNames = scope.kind === 'tank' ? listOtherTankNames(preview.diff) : [];
  const sourceTime = 'file' in source ? source.file.createdAt : source.record.appliedAt;
  const sourceDate = new Date(sourceTime);
  const { formatDate, formatTime } = text.formatter;

  function finishImport(record: ImportRecord | null): void {
    allowExit();
    navigation.goBack();
    const undoAction = record && {
      label: t('common.undo'),
      onPress: () => navigation.navigate('Import', { record }),
    };
    if (action === 'undo') showNotice(t('backup.undone'));
    else showNotice(t(`backup.applied.${scope.kind}`, { name }), undoAction ?? undefined);
  }

  async function submitImport(): Promise<void> {
    setIsSubmitted(true);
    if (recountRequests.some(({ line }) => counts[line.id] === undefined)) {
      return showErrorNotice(t('backup.recount.missing'));
    }
    const isConfirmed =
      !discardsLocalChanges ||
      (await requestConfirmation({
        title: t('backup.localChanges.title'),
        message: localChangesMessage,
        confirmLabel: t('backup.localChanges.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) applyImport.mutate({ source, counts }, { onSuccess: finishImport });
  }

  return (
    <ScreenFrame
      title={name || t('backup.previewTitle')}
      subtitle={t(`backup.sourceTime.${action}`, {
        date: formatDate(sourceDate),
        time: formatTime(sourceDate),
      })}
      footer={
        <PillButton
          label={actionLabel}
          isBusy={applyImport.isPending || applyImport.isSuccess}
          onPress={submitImport}
        />
      }
    >
      <AppText variant="detail" color="secondary">
        {action === 'import' ? t(`backup.effects.${scope.kind}`) : t(`backup.effects.${action}`)}
      </AppText>
      {discardsLocalChanges && (
        <NoticeBar isError icon="alert-circle-outline" message={localChangesMessage} />
      )}
      {recountRequests.length > 0 && (
        <RecountFields
          preview={preview}
          countTexts={countTexts}
          invalidLineIds={recountRequests
            .map(({ line }) => line.id)
            .filter((lineId) => isSubmitted && counts[lineId] === undefined)}
          onChange={(lineId, countText) => setCountTexts({ ...countTexts, [lineId]: countText })}
        />
      )}
      {action === 'import' && otherTankNames.length > 0 && (
        <NoticeBar
          icon="swap-horizontal"
          message={t('backup.otherTanks', { names: otherTankNames.join(', ') })}
        />
      )}
      {listChangeGroups(preview, text).map((group) => (
        <ChangeList key={group.title} group={group} />
      ))}
      {action === 'import' && lastImport && applyImport.isIdle && (
        <AppText variant="detail" color="secondary">
          {t('backup.replacesUndo')}
        </AppText>
      )}
    </ScreenFrame>
  );
}
