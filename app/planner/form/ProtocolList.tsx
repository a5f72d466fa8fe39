import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListItem } from '@/components/ListItem';
import { Section } from '@/components/Section';
import { SPACE } from '@/constants/theme';
import {
  type AnimalGroup,
  includesEstradiol,
  needsHeatDetection,
  type Protocol,
} from '@/src/domain/protocol';
import { PROTOCOLS } from '@/src/domain/protocols';
import { usePlanText } from '@/src/hooks/planText';
import { createThemedStyles } from '@/src/hooks/theme';
import { useDeleteUserProtocol, useUserProtocols } from '@/src/hooks/userProtocols';
import { describeProtocolFacts } from '@/src/i18n/planSummary';
import { requestConfirmation } from '@/src/stores/confirmation';

const CATEGORIES = ['own', 'timedAi', 'heatDetection', 'estradiol'] as const;

function getCategory(protocol: Protocol): (typeof CATEGORIES)[number] {
  if (includesEstradiol(protocol)) return 'estradiol';
  if (protocol.source === 'user') return 'own';
  return needsHeatDetection(protocol) ? 'heatDetection' : 'timedAi';
}

interface ProtocolListProps {
  group: AnimalGroup;
  selectedId?: string;
  onSelect: (protocol: Protocol) => void;
}

export function ProtocolList({ group, selectedId, onSelect }: ProtocolListProps): ReactElement {
  const { t } = usePlanText();
  const styles = useStyles();
  const userProtocols = useUserProtocols().data ?? [];
  const protocols = [...userProtocols, ...PROTOCOLS].filter(({ groups }) => groups.includes(group));
  return (
    <View style={styles.list}>
      {CATEGORIES.map((category) => {
        const members = protocols.filter((protocol) => getCategory(protocol) === category);
        if (members.length === 0) return null;
        return (
          <Section key={category} title={t(`planner.protocols.${category}`)} style={styles.section}>
            {members.map((protocol) => (
              <ProtocolRow
                key={protocol.id}
                protocol={protocol}
                isSelected={protocol.id === selectedId}
                onPress={() => onSelect(protocol)}
              />
            ))}
          </Section>
        );
      })}
    </View>
  );
}

interface ProtocolRowProps {
  protocol: Protocol;
  isSelected: boolean;
  onPress: () => void;
}

function ProtocolRow({ protocol, isSelected, onPress }: ProtocolRowProps): ReactElement {
  const text = usePlanText();
  const { t } = text;
  const styles = useStyles();
  const deleteProtocol = useDeleteUserProtocol();
  const name = text.describeProtocol(protocol);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('planner.protocols.deleteTitle', { name }),
      message: t('planner.protocols.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteProtocol.mutate(protocol.id);
  }

  const source = t(`planner.protocols.sources.${protocol.source}`);
  return (
    <View style={styles.row}>
      <View style={styles.option}>
        <ListItem
          title={name}
          subtitle={`${describeProtocolFacts(protocol, text)}\n${source}`}
          isSelected={isSelected}
          onPress={onPress}
        />
      </View>
      {protocol.source === 'user' && (
        <IconButton
          icon="trash-can-outline"
          color="secondary"
          label={t('planner.protocols.delete', { name })}
          onPress={confirmDeletion}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { gap: SPACE.xl },
  section: { gap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  option: { flex: 1 },
}));
