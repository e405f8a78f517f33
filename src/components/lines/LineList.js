import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useTimetableStatus } from '../../hooks/timetable/useTimetable';
import { filterLines } from '../../utils/search/filterLines';
import { Button, EmptyState, RefreshIndicator, SearchField, SectionTitle } from '../common';
import { TimetableBanner } from '../timetable/TimetableBanner';
import { LineRow } from './LineRow';
import { NetworkChips } from './NetworkChips';

/** Flattens `lines`, which are in network order, into a heading for each network followed by its lines. */
function createItems(lines) {
  return lines.flatMap((line, index) => {
    const { network } = line;
    const isFirst = lines[index - 1]?.network !== network;
    const lineItem = { type: 'line', key: line.id, line, isFirst, isLast: lines[index + 1]?.network !== network };
    const title = [network.name, network.area].filter(Boolean).join(' · ');
    return isFirst ? [{ type: 'heading', key: network.id, title }, lineItem] : [lineItem];
  });
}

/** Every line, by network, under a filter field and a network selector. */
export function LineList() {
  const { t } = useTranslation('lines');
  const navigation = useNavigation();
  const { timetable, refresh } = useTimetableStatus();
  const listRef = useRef(null);
  const [filterText, setFilterText] = useState('');
  const [networkId, setNetworkId] = useState(null);
  const networks = useMemo(() => [...new Set(timetable.lines.map((line) => line.network))], [timetable]);
  const items = useMemo(() => {
    const lines = timetable.lines.filter((line) => networkId === null || line.networkId === networkId);
    return createItems(filterLines(lines, filterText));
  }, [timetable, networkId, filterText]);
  const openLine = useCallback((line) => navigation.navigate('LineDetail', { lineId: line.id }), [navigation]);
  useScrollToTop(listRef);

  function changeFilter(text) {
    setFilterText(text);
    // The text searches every network, so that a selected one hides no match.
    setNetworkId(null);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem({ item }) {
    if (item.type === 'heading') return <SectionTitle title={item.title} style={styles.heading} />;
    return <LineRow line={item.line} isFirst={item.isFirst} isLast={item.isLast} onPress={openLine} />;
  }

  return (
    <>
      <View style={styles.filter}>
        <SearchField value={filterText} onChangeText={changeFilter} placeholder={t('filter')} />
      </View>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={<RefreshIndicator onRefresh={refresh} />}
        ListHeaderComponent={
          <>
            {filterText === '' && networks.length > 1 && (
              <NetworkChips networks={networks} selectedId={networkId} onSelect={setNetworkId} style={styles.chips} />
            )}
            <TimetableBanner style={styles.banner} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('noMatch.title')}
            message={t('noMatch.message', { text: filterText.trim() })}
          >
            <Button variant="secondary" label={t('noMatch.action')} onPress={() => changeFilter('')} />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.xs },
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
  chips: { marginHorizontal: -SCREEN_PADDING, marginTop: SPACING.xs },
  banner: { marginTop: SPACING.sm },
  heading: { paddingTop: SPACING.lg, marginBottom: SPACING.sm },
});
