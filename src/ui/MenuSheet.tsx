import { View } from 'react-native';

import { ListRow, type RowContent } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends RowContent {
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Also called before the selected item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  function selectItem(item: MenuItem) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map((item) => (
          <ListRow key={item.title} {...item} trailing={null} onPress={() => selectItem(item)} />
        ))}
      </View>
    </Sheet>
  );
}
