import { ScrollView, StyleSheet } from 'react-native';
import { Brand } from '../components/account/Brand.js';
import { SignInCard } from '../components/account/SignInCard.js';
import { Button, Panel, SafeBackdrop, Stack } from '../components/base/index.js';
import { useForgetSavedFiles } from '../hooks/useAccount.js';
import { useLayout } from '../hooks/useLayout.js';
import { widths } from '../theme.js';

const SIDE_BY_SIDE_WIDTH = 900;

export default function SignInScreen({ navigation }) {
  useForgetSavedFiles();
  const sideBySide = useLayout().width >= SIDE_BY_SIDE_WIDTH;
  return (
    <SafeBackdrop>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <Panel ringSize={sideBySide ? 760 : 420} style={[styles.panel, sideBySide ? styles.beside : styles.stacked]}>
          <Brand large={sideBySide} />
          <Stack gap={12} style={styles.form}>
            <SignInCard />
            <Button
              variant="glass"
              icon="television"
              title="Use this screen as the display"
              onPress={() => navigation.navigate('Display')}
            />
          </Stack>
        </Panel>
      </ScrollView>
    </SafeBackdrop>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 12 },
  panel: { width: '100%', alignItems: 'center', justifyContent: 'center' },
  stacked: { flexGrow: 1, maxWidth: widths.phone, gap: 26, paddingHorizontal: 12, paddingVertical: 24 },
  beside: { flexDirection: 'row', maxWidth: 1040, minHeight: 660, gap: 40, padding: 56 },
  form: { width: '100%', maxWidth: widths.modal },
});
