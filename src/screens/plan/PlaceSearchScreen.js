import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { BackButton, HeaderBar, Screen, ScreenScrollView, SearchField } from '../../components/common';
import { PlaceMatches } from '../../components/plan/PlaceMatches';
import { PlaceShortcuts } from '../../components/plan/PlaceShortcuts';
import { usePlaceSelection } from '../../hooks/plan/usePlaceSelection';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** Chooses the place for `route.params.target`: `origin`, `destination`, `home` or `work`. */
export function PlaceSearchScreen({ route }) {
  const { target } = route.params;
  const { t } = useTranslation('plan');
  const selectPlace = usePlaceSelection(target);
  const [text, setText] = useState('');
  const isLargeText = useIsLargeText();
  const targetName = t(`placeSearch.targets.${target}`);
  const searchText = text.trim();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        <HeaderBar>
          <BackButton />
          <SearchField
            autoFocus
            value={text}
            onChangeText={setText}
            placeholder={isLargeText ? targetName : t('placeSearch.placeholder', { target: targetName })}
            style={styles.fill}
          />
        </HeaderBar>
        <ScreenScrollView automaticallyAdjustKeyboardInsets={false}>
          {searchText ? (
            <PlaceMatches text={searchText} target={target} onSelect={selectPlace} />
          ) : (
            <PlaceShortcuts target={target} onSelect={selectPlace} />
          )}
        </ScreenScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
