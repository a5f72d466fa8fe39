import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import type { RecountRequest } from '@/src/domain/backup/counts';
import type { ImportPreview } from '@/src/domain/backup/preview';
import type { UserData } from '@/src/domain/backup/userData';
import { MAX_STRAW_COUNT } from '@/src/domain/tanks/entities';
import { useFormatter } from '@/src/hooks/formatter';
import { joinDetails } from '@/src/i18n/joinDetails';

import { describeLine } from '../../tanks/descriptions';

interface RecountFieldsProps {
  preview: ImportPreview;
  countTexts: Record<string, string>;
  invalidLineIds: string[];
  onChange: (lineId: string, countText: string) => void;
}

export function RecountFields(props: RecountFieldsProps): ReactElement {
  const { preview, countTexts, invalidLineIds, onChange } = props;
  const { source, scope, local, target, recountRequests } = preview;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const rangeError = t('tanks.fields.rangeError', { min: 0, max: MAX_STRAW_COUNT });

  function describeCounts({ line, combinedCount }: RecountRequest): string {
    const formatCount = (data: UserData): string =>
      formatNumber(data.lines.find(({ id }) => id === line.id)?.straws ?? 0);
    return joinDetails([
      t('backup.recount.local', { straws: formatCount(local) }),
      'file' in source && t('backup.recount.file', { straws: formatCount(source.file.data) }),
      t('backup.recount.combined', { straws: formatNumber(combinedCount) }),
    ]);
  }

  return (
    <Section title={t('backup.recount.title')}>
      <AppText variant="detail">{t('backup.recount.message')}</AppText>
      {recountRequests.map((request) => {
        const { line } = request;
        const tankName = target.tanks.find((tank) => tank.id === line.tankId)?.name;
        return (
          <TextField
            key={line.id}
            label={joinDetails([scope.kind === 'all' && tankName, describeLine(line, t)])}
            placeholder={t('backup.recount.placeholder')}
            keyboardType="number-pad"
            hint={describeCounts(request)}
            error={invalidLineIds.includes(line.id) ? rangeError : undefined}
            value={countTexts[line.id] ?? ''}
            onChangeText={(countText) => onChange(line.id, countText)}
          />
        );
      })}
    </Section>
  );
}
