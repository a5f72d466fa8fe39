import { type ReactElement, useState } from 'react';

import { AppSheet } from '@/components/AppSheet';
import { SelectField } from '@/components/SelectField';
import type { AnimalGroup, Protocol } from '@/src/domain/protocol';
import { usePlanText } from '@/src/hooks/planText';
import { describeProtocolFacts } from '@/src/i18n/planSummary';

import { ProtocolList } from './ProtocolList';

interface ProtocolFieldProps {
  group: AnimalGroup;
  protocol: Protocol;
  onSelect: (protocol: Protocol) => void;
}

export function ProtocolField({ group, protocol, onSelect }: ProtocolFieldProps): ReactElement {
  const text = usePlanText();
  const [isOpen, setIsOpen] = useState(false);
  const label = text.t('planner.form.protocol');
  return (
    <>
      <SelectField
        label={label}
        value={text.describeProtocol(protocol)}
        hint={describeProtocolFacts(protocol, text)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppSheet
          title={label}
          subtitle={text.t(`planner.groups.${group}`)}
          onClose={() => setIsOpen(false)}
        >
          <ProtocolList
            group={group}
            selectedId={protocol.id}
            onSelect={(newProtocol) => {
              setIsOpen(false);
              onSelect(newProtocol);
            }}
          />
        </AppSheet>
      )}
    </>
  );
}
