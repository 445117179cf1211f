import {useMemo, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SearchField} from '../../ui/controls/SearchField';
import {CardSegment} from '../../ui/layout/Card';
import {NoMatchState} from '../../ui/layout/EmptyState';
import {Header} from '../../ui/layout/Header';
import {Screen} from '../../ui/layout/Screen';
import {Section} from '../../ui/layout/Section';
import {VirtualList} from '../../ui/layout/VirtualList';
import {SPACING} from '../../ui/theme';
import {listPlateItems} from './plateListItems';
import type {PlateListItem} from './plateListItems';
import {PlateRow} from './PlateRow';
import {KAFKA_VERSION, PLATES} from './plates';

export function ReferenceScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const items = useMemo(() => listPlateItems(searchText), [searchText]);

  function renderItem({item, index}: {item: PlateListItem; index: number}): ReactElement {
    const isFirst = items[index - 1]?.sectionTitle !== item.sectionTitle;
    const isLast = items[index + 1]?.sectionTitle !== item.sectionTitle;
    return (
      <View style={isLast && styles.sectionEnd}>
        {isFirst && <Section title={item.sectionTitle} />}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <PlateRow plate={item.plate} description={item.description} />
        </CardSegment>
      </View>
    );
  }

  return (
    <Screen
      header={
        <Header title="Reference" overline={`Apache Kafka ${KAFKA_VERSION} and its Java client`} />
      }
    >
      <View style={styles.search}>
        <SearchField
          label="Search plates"
          placeholder={`Search ${PLATES.length} plates`}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {items.length === 0 ? (
        <NoMatchState
          noun="plates"
          message="Try a symptom, a setting or the name of an alert."
          onClear={() => setSearchText('')}
        />
      ) : (
        <VirtualList
          data={items}
          keyExtractor={item => item.plate.imageAsset}
          renderItem={renderItem}
          scrollResetKey={searchText}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm},
  sectionEnd: {paddingBottom: SPACING.md},
});
