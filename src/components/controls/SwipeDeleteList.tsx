import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { strings } from '@/i18n/strings';
import { CARD_RADIUS, CONTENT_COLUMN_STYLE, CONTROL_GAP, SCREEN_PADDING } from '@/theme/metrics';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { AppText, FIXED_LAYOUT_MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 80;

interface SwipeDeleteListProps<Item> {
  items: readonly Item[];
  header?: ReactElement;
  footer?: ReactElement;
  renderItem: (item: Item) => ReactElement;
  onDelete: (item: Item) => void;
}

/** Screen readers skip the swipe action, so each item must also have a visible delete button. */
export function SwipeDeleteList<Item extends { id: string }>({
  items,
  header,
  footer,
  renderItem,
  onDelete,
}: SwipeDeleteListProps<Item>) {
  const styles = useStyles(createStyles);
  return (
    <SwipeListView
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      renderHiddenItem={({ item }, rowsByKey) => (
        <View aria-hidden style={styles.actionArea}>
          <Touchable
            label={strings.common.delete}
            tabIndex={-1}
            onPress={() => {
              rowsByKey[item.id]?.closeRow();
              onDelete(item);
            }}
            style={styles.action}
          >
            <Icon icon={Trash} color="alarmForeground" />
            <AppText
              variant="label"
              color="alarmForeground"
              maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            >
              {strings.common.delete}
            </AppText>
          </Touchable>
        </View>
      )}
      disableRightSwipe
      recalculateHiddenLayout
      rightOpenValue={-ACTION_WIDTH - CONTROL_GAP}
      useNativeDriver={false}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    content: { ...CONTENT_COLUMN_STYLE, padding: SCREEN_PADDING, gap: 10 },
    item: { backgroundColor: palette.screenBackground },
    actionArea: { flex: 1, alignItems: 'flex-end', padding: 1 },
    action: {
      flex: 1,
      width: ACTION_WIDTH,
      borderRadius: CARD_RADIUS,
      backgroundColor: palette.alarm,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
    },
  });
