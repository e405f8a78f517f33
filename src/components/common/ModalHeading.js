import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { AppText } from './AppText';

export function ModalHeading({ title, message, style }) {
  return (
    <View style={[styles.heading, style]}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
});
