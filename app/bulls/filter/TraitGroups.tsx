import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import type { TraitDef, TraitGroup } from '@/contract/catalog';
import type { InstalledCatalog } from '@/src/domain/catalog';
import { getTraitAbbreviation, groupTraits } from '@/src/domain/traits';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';

import { describeIndexBreeds } from './describeIndexBreeds';

interface TraitGroupsProps {
  catalog: InstalledCatalog;
  traitDefs: TraitDef[];
  onSelect: (traitDef: TraitDef) => void;
}

/** An accordion of the traits that can be added to the filter. */
export function TraitGroups({ catalog, traitDefs, onSelect }: TraitGroupsProps): ReactElement {
  const { t } = useTranslation();
  const { getLabel } = useTraitFormatter();
  const [expandedGroup, setExpandedGroup] = useState<TraitGroup | null>(null);

  const renderTrait = (traitDef: TraitDef): ReactElement => (
    <ListItem
      key={traitDef.key}
      title={getLabel(traitDef)}
      subtitle={describeIndexBreeds(traitDef, catalog, t)}
      value={getTraitAbbreviation(traitDef)}
      trailing={<Icon name="plus" />}
      hasDivider
      onPress={() => {
        setExpandedGroup(null);
        onSelect(traitDef);
      }}
    />
  );

  return (
    <View>
      {groupTraits(traitDefs).map((section) => {
        const isExpanded = section.group === expandedGroup;
        return (
          <View key={section.group}>
            <Touchable
              aria-expanded={isExpanded}
              onPress={() => setExpandedGroup(isExpanded ? null : section.group)}
            >
              <ListItem
                title={t(`bulls.groups.${section.group}`)}
                value={t('filters.traitCount', { count: section.traitDefs.length })}
                trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
                hasDivider
              />
            </Touchable>
            {isExpanded && <View style={styles.traits}>{section.traitDefs.map(renderTrait)}</View>}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  traits: { paddingLeft: SPACE.lg },
});
