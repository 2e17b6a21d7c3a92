import { useState } from 'react';

import { useSettings } from '@/components/providers/SettingsProvider';
import { LABEL_STOCKS, NO_OFFSET, type LabelLayout } from '@/domain/labelStock';

export interface LabelLayoutState {
  layout: LabelLayout;
  setStartIndex: (startIndex: number) => void;
}

/** The device's label stock and offset, with a start position that another stock resets. */
export function useLabelLayout(): LabelLayoutState {
  const stockId = useSettings((settings) => settings.labelStockId);
  const offset = useSettings((settings) => settings.labelOffsets[stockId] ?? NO_OFFSET);
  const [start, setStart] = useState({ stockId, startIndex: 0 });
  const startIndex = start.stockId === stockId ? start.startIndex : 0;
  return {
    layout: { stock: LABEL_STOCKS[stockId], startIndex, offset },
    setStartIndex: (index) => setStart({ stockId, startIndex: index }),
  };
}
