import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { IconDisc } from './Icon.js';
import { Stack } from './Layout.js';
import { ModalSurface } from './ModalFrame.js';

/** A question to the user. Screens put one with `useAsk`. */
export function AskModal({ title, message, body, icon, danger, confirm = 'OK', cancel = 'Cancel', choices, onAnswer }) {
  const answers = choices ?? [{ label: confirm, value: true, variant: danger ? 'danger' : 'primary' }];
  return (
    <ModalSurface label={title} onClose={() => onAnswer(false)}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <Stack style={styles.words}>
          <IconDisc
            size={60}
            name={icon ?? (danger ? 'alert-outline' : 'help')}
            color={danger ? colors.danger : colors.primary}
          />
          <AppText
            role="heading"
            aria-level={2}
            variant="title"
            center
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText center color={colors.textSecondary} style={styles.message}>
              {message}
            </AppText>
          )}
        </Stack>
        {body}
        <Stack gap={8}>
          {answers.map(({ label, value, variant }) => (
            <Button key={label} title={label} variant={variant} onPress={() => onAnswer(value)} />
          ))}
          {cancel && <Button variant="quiet" title={cancel} onPress={() => onAnswer(false)} />}
        </Stack>
      </ScrollView>
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  body: { padding: 22, gap: 18 },
  words: { alignItems: 'center' },
  title: { maxWidth: '100%', fontSize: 20 },
  message: { maxWidth: '100%', lineHeight: 22 },
});
