import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { NoticeBar } from '@/components/NoticeBar';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Section } from '@/components/Section';
import {
  filterStockedLines,
  listDistinctBulls,
  parseStrawUse,
  type PlanSire,
  suggestStrawUses,
  sumHeadCounts,
} from '@/src/domain/breeding';
import type { Plan } from '@/src/domain/plan';
import type { InventoryLine } from '@/src/domain/tanks/entities';
import { getBullKey, type TankSummary } from '@/src/domain/tanks/inventory';
import { useRecordBreeding, useUndoBreeding } from '@/src/hooks/breeding';
import { useDiscardGuard } from '@/src/hooks/discardGuard';
import { showNotice } from '@/src/hooks/notices';

import { LineUseRow } from './LineUseRow';
import { useAppNavigation } from '../../navigation/types';
import { NoteField } from '../../tanks/NoteField';

interface BreedingFormProps {
  plan: Plan;
  sires: PlanSire[];
  tanks: TankSummary[];
  /** A further breeding of the same plan starts from zero straws. */
  isRepeat: boolean;
}

export function BreedingForm(props: BreedingFormProps): ReactElement {
  const { plan, sires } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recordBreeding = useRecordBreeding();
  const undoBreeding = useUndoBreeding();
  const [changeId] = useState(() => randomUUID());
  const [isRepeat] = useState(props.isRepeat);
  const [editedTexts, setEditedTexts] = useState<Record<string, string>>({});
  const [note, setNote] = useState('');
  // Keeps the counts from before the subtraction on screen while the form closes.
  const [submittedTanks, setSubmittedTanks] = useState<TankSummary[] | null>(null);
  const { allowExit } = useDiscardGuard(note !== '' || Object.keys(editedTexts).length > 0);

  const tanks = submittedTanks ?? props.tanks;
  const lines = tanks.flatMap((tank) => tank.lines);
  const suggestedUses = isRepeat ? [] : suggestStrawUses(sires, lines);
  const getCountText = ({ id }: InventoryLine): string =>
    editedTexts[id] ?? String(suggestedUses.find((use) => use.lineId === id)?.count ?? 0);
  const groups = listDistinctBulls(sires).map((bull) => ({
    bull,
    headCount: sumHeadCounts(sires.filter((sire) => getBullKey(sire) === getBullKey(bull))),
    bullLines: filterStockedLines(lines, bull),
  }));
  const parsedUses = groups.flatMap(({ bullLines }) =>
    bullLines.map((line) => parseStrawUse(line, getCountText(line))),
  );
  const uses = parsedUses.flatMap((use) => (use && use.count > 0 ? use : []));
  const strawCount = uses.reduce((total, use) => total + use.count, 0);

  function finishBreeding(): void {
    allowExit();
    navigation.goBack();
    showNotice(t('breeding.recorded', { count: strawCount }), {
      label: t('common.undo'),
      onPress: () => undoBreeding.mutate(changeId),
    });
  }

  function submitBreeding(): void {
    setSubmittedTanks(tanks);
    recordBreeding.mutate(
      { changeId, planId: plan.id, note: note.trim(), uses },
      { onSuccess: finishBreeding, onError: () => setSubmittedTanks(null) },
    );
  }

  return (
    <ScreenFrame
      title={t('breeding.record')}
      subtitle={plan.name}
      footer={
        <PillButton
          label={
            strawCount > 0 ? t('breeding.confirm', { count: strawCount }) : t('breeding.record')
          }
          isDisabled={strawCount === 0 || parsedUses.includes(null)}
          isBusy={submittedTanks !== null}
          onPress={submitBreeding}
        />
      }
    >
      <AppText variant="detail" color="secondary">
        {t('breeding.instructions')}
      </AppText>
      {groups.map(({ bull, headCount, bullLines }) => (
        <Section
          key={getBullKey(bull)}
          title={bull.bullLabel}
          detail={t('breeding.headCount', { count: headCount })}
        >
          {bullLines.map((line) => (
            <LineUseRow
              key={line.id}
              line={line}
              tankName={tanks.find((tank) => tank.id === line.tankId)?.name ?? ''}
              countText={getCountText(line)}
              onChange={(countText) => setEditedTexts({ ...editedTexts, [line.id]: countText })}
            />
          ))}
          {bullLines.length === 0 && (
            <NoticeBar
              icon="propane-tank-outline"
              message={t('breeding.noStraws')}
              action={{
                label: t('breeding.addStraws'),
                onPress: () =>
                  navigation.navigate('LineForm', {
                    bullId: bull.bullId ?? undefined,
                    bullLabel: bull.bullLabel,
                  }),
              }}
            />
          )}
        </Section>
      ))}
      <NoteField placeholder={t('breeding.notePlaceholder')} value={note} onChangeText={setNote} />
    </ScreenFrame>
  );
}
