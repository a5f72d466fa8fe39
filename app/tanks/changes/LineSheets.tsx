import type { ReactElement } from 'react';

import type { InventoryLine, Tank } from '@/src/domain/tanks/entities';

import { CountSheet } from './CountSheet';
import { LineMenu, type LineSheetName } from './LineMenu';
import { MoveSheet } from './MoveSheet';
import { RemoveSheet } from './RemoveSheet';

export interface LineSheetRequest {
  sheet: LineSheetName | 'menu';
  line: InventoryLine;
}

interface LineSheetsProps {
  request: LineSheetRequest | null;
  tanks: Tank[];
  onChange: (request: LineSheetRequest | null) => void;
}

/** Shows the requested sheet of actions on one line. */
export function LineSheets({ request, tanks, onChange }: LineSheetsProps): ReactElement | null {
  if (!request) return null;
  const { sheet, line } = request;
  const sheetProps = { line, onClose: () => onChange(null) };
  switch (sheet) {
    case 'menu':
      return <LineMenu {...sheetProps} onOpenSheet={(name) => onChange({ sheet: name, line })} />;
    case 'move':
      return <MoveSheet {...sheetProps} tanks={tanks} />;
    case 'remove':
      return <RemoveSheet {...sheetProps} />;
    default:
      return <CountSheet {...sheetProps} type={sheet} />;
  }
}
