import Check from 'lucide-react-native/icons/check';
import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../controls/Icon';
import type {IconComponent} from '../controls/Icon';
import {SearchField} from '../controls/SearchField';
import {Touchable} from '../controls/Touchable';
import {NoMatchState} from '../layout/EmptyState';
import {Row} from '../layout/flex';
import {RowContent} from '../layout/ListRow';
import {VirtualList} from '../layout/VirtualList';
import {SPACING} from '../theme';
import {Sheet} from './Sheet';

export type ItemDetails = {description?: string; icon?: IconComponent; trailing?: ReactNode};

type PickerListProps<Item> = {
  /** Plural name of the items, such as "groups". */
  noun: string;
  items: readonly Item[];
  selectedId: string | null;
  /** Called only for the rows on screen. */
  getDetails?: (item: Item) => ItemDetails;
  /** A row above the items, such as "None". */
  listHeader?: ReactElement;
  onSelect: (item: Item) => void;
};

/** The shape of a `Finding`, so that findings need no mapping. */
type PickerItem = {id: string; name: string};

/** A searchable, virtualized list of named items. It closes after a selection. */
export function PickerSheet<Item extends PickerItem>({
  title,
  onClose,
  onSelect,
  ...listProps
}: PickerListProps<Item> & {title: string; onClose: () => void}): ReactNode {
  function selectItem(item: Item): void {
    onClose();
    onSelect(item);
  }

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <PickerList {...listProps} onSelect={selectItem} />
    </Sheet>
  );
}

// The search state lives inside the portal: a controlled input updated through it loses its caret.
function PickerList<Item extends PickerItem>({
  noun,
  items,
  selectedId,
  getDetails,
  listHeader,
  onSelect,
}: PickerListProps<Item>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const searchTerm = useDeferredValue(searchText.trim().toLowerCase());
  const searchKeys = useMemo(() => items.map(item => item.name.toLowerCase()), [items]);
  const matchingItems = useMemo(
    () => items.filter((_, index) => searchKeys[index]?.includes(searchTerm)),
    [items, searchKeys, searchTerm],
  );

  const renderItem = useCallback(
    ({item}: {item: Item}) => {
      const isSelected = item.id === selectedId;
      const details = getDetails?.(item);
      return (
        <Touchable
          role="radio"
          aria-label={item.name}
          accessibilityHint={details?.description}
          aria-checked={isSelected}
          onPress={() => onSelect(item)}
        >
          <RowContent
            {...details}
            title={item.name}
            isName
            color={isSelected ? 'accent' : undefined}
            trailing={
              <Row gap="sm">
                {isSelected && <Icon icon={Check} color="accent" />}
                {details?.trailing}
              </Row>
            }
          />
        </Touchable>
      );
    },
    [selectedId, getDetails, onSelect],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={`Search ${noun}`} value={searchText} onChangeText={setSearchText} />
      </View>
      {matchingItems.length === 0 && searchTerm !== '' ? (
        <NoMatchState noun={noun} onClear={() => setSearchText('')} />
      ) : (
        <VirtualList
          data={matchingItems}
          keyExtractor={item => item.id}
          renderItem={renderItem}
          ListHeaderComponent={listHeader}
          scrollResetKey={searchTerm}
          isFullWidth
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});
