import { StyleSheet, View } from 'react-native';

import { Tag } from '../common';

/** A wrapping row of tags. Falsy entries are skipped, and nothing is rendered when none is left. */
export function TagRow({ tags }) {
  const presentTags = tags.filter(Boolean);
  if (presentTags.length === 0) return null;
  return (
    <View style={styles.row}>
      {presentTags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
