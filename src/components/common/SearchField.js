import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ value, onChangeText, placeholder, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.field, style]}>
      {!isLargeText && <Icon icon={Search} color="textSecondary" />}
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon={X}
          variant="plain"
          color="textSecondary"
          label={t('clearText')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  input: { flex: 1 },
}));
