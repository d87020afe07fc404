import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Brand } from '../components/account/Brand.js';
import { SignInCard } from '../components/account/SignInCard.js';
import { Backdrop, Button, Rings, Stack } from '../components/base/index.js';
import { useForgetSavedFiles } from '../hooks/useAccount.js';
import { useLayout } from '../hooks/useLayout.js';
import { colors, radii, widths } from '../theme.js';

const SIDE_BY_SIDE_WIDTH = 900;

export default function SignInScreen({ navigation }) {
  useForgetSavedFiles();
  const sideBySide = useLayout().width >= SIDE_BY_SIDE_WIDTH;
  return (
    <Backdrop>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
            <View role="main" style={[styles.panel, sideBySide ? styles.beside : styles.stacked]}>
              <Rings size={sideBySide ? 760 : 420} />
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
            </View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 12 },
  panel: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1.5,
    borderColor: colors.glassBorder,
    backgroundColor: colors.panel,
  },
  stacked: { flexGrow: 1, maxWidth: widths.phone, gap: 26, paddingHorizontal: 12, paddingVertical: 24 },
  beside: { flexDirection: 'row', maxWidth: 1040, minHeight: 660, gap: 40, padding: 56 },
  form: { width: '100%', maxWidth: widths.modal },
});
