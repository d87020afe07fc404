import { StyleSheet, View } from 'react-native';
import { TOUCH, colors, fonts, radii } from '../../theme.js';
import { AppText } from './AppText.js';
import { Tappable } from './Tappable.js';

/** `tabs` are `{value, label}`. */
export function SegmentedTabs({ tabs, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Tappable
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <AppText variant="label" center style={[styles.text, selected && styles.selectedText]}>
              {tab.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH,
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 4,
    borderColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.white },
  text: { fontSize: 14 },
  selectedText: { fontFamily: fonts.black, color: colors.primary },
});
