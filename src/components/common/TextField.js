import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

export function TextField({ label, error, style, ...inputProps }) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppTextInput aria-label={label} style={[styles.input, error && styles.invalidInput]} {...inputProps} />
      {error ? (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.banner,
    borderWidth: 1,
    borderColor: colors.control,
  },
  invalidInput: { borderColor: colors.error },
}));
