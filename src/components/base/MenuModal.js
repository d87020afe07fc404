import { StyleSheet, View } from 'react-native';
import { afterModalCloses } from '../../services/device/modalTurns.js';
import { colors } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon, IconDisc } from './Icon.js';
import { Stack } from './Layout.js';
import { ModalFrame } from './ModalFrame.js';
import { Tappable } from './Tappable.js';

export function MenuRow({ icon, label, hint, danger, selected, ...props }) {
  return (
    <Tappable style={styles.row} {...props}>
      {icon && <IconDisc name={icon} size={40} color={danger ? colors.danger : colors.primary} />}
      <Stack fill gap={0}>
        <AppText variant="strong" color={danger ? colors.danger : colors.text}>
          {label}
        </AppText>
        {Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
      </Stack>
      {selected && <Icon name="check" label="Selected" color={colors.primary} />}
    </Tappable>
  );
}

/** `items` are `{label, onPress, icon?, hint?, danger?, selected?, disabled?}`; falsy ones are skipped. */
export function MenuModal({ title, items, onClose }) {
  function choose(item) {
    onClose();
    afterModalCloses(item.onPress);
  }

  return (
    <ModalFrame title={title} onClose={onClose}>
      <View>
        {items.filter(Boolean).map((item, index) => (
          <MenuRow key={index} {...item} onPress={() => choose(item)} />
        ))}
      </View>
    </ModalFrame>
  );
}

/** A menu of `options` (`{value, label, hint?}`), with a tick beside the one that is chosen. */
export function ChoiceMenu({ options, value, onChange, ...menu }) {
  const asItem = ({ value: offered, ...item }) => ({
    ...item,
    selected: offered === value,
    onPress: () => onChange(offered),
  });
  return <MenuModal items={options.map(asItem)} {...menu} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
