import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from './AppText';

export function ModalHeading({ title, message, style }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.heading, style]}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {message ? (
        <AppText variant={isLargeText ? 'callout' : 'body'} color="textSecondary">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
});
