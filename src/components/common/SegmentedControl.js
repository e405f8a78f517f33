import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePlatform } from '../../hooks/usePlatform';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_INSET = 3;

/** Selects one of `options`, each `{value, label, detail?}`. The segments wrap with large text. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const isLargeText = useIsLargeText();

  function selectOption(option) {
    haptics.select();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isLargeText && styles.wrappingTrack, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.detail ? `${option.label}, ${option.detail}` : option.label}
            onPress={() => selectOption(option)}
            style={[styles.target, isLargeText ? styles.wrappingTarget : styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
              {option.detail ? (
                <AppText variant="caption" color={isSelected ? 'text' : 'textSecondary'} align="center">
                  {option.detail}
                </AppText>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.banner, backgroundColor: colors.fill },
  wrappingTrack: { flexWrap: 'wrap' },
  target: { minHeight: TOUCH_TARGET, padding: TRACK_INSET },
  equalTarget: { flex: 1 },
  wrappingTarget: { flexGrow: 1, minWidth: '40%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.banner - TRACK_INSET,
  },
  selected: { backgroundColor: colors.raisedSurface, ...shadows.card },
}));
