import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowFrame } from './RowFrame';

interface RowGroupProps {
  children: ReactNode;
}

/** A card with a divider between its child rows. */
export function RowGroup({ children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowFrame key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowFrame>
      ))}
    </View>
  );
}
