import { codeProblem, tidyCode } from '@tallyho/rules/pairing';
import { problemsOf } from '@tallyho/rules/problems';
import { StyleSheet } from 'react-native';
import { useClaimDisplay } from '../../hooks/useDisplays.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useServices } from '../../hooks/useServices.js';
import { fonts } from '../../theme.js';
import { AppText, Button, ModalFrame, Notice, TextField } from '../base/index.js';
import { Scanner } from './Scanner.js';

export function PairModal({ eventId, onClose }) {
  const { api } = useServices();
  const claim = useClaimDisplay();
  const form = useRecordForm({
    initial: { code: '' },
    check: ({ code }) => problemsOf({ code: codeProblem(tidyCode(code)) }),
    save: ({ code }) => claim.mutateAsync({ eventId, code }).then(onClose),
  });

  function pairScanned(code) {
    form.set('code', code);
    form.submit();
  }

  const footer = (
    <>
      <Notice text={form.error} />
      <Button title="Pair" busy={form.saving} onPress={form.submit} />
    </>
  );
  return (
    <ModalFrame title="Pair a display" footer={footer} onClose={onClose}>
      <AppText>
        In the browser of the TV, laptop or tablet, open{' '}
        <AppText selectable variant="strong">
          {api.urlOf('/tv').replace(/^https?:\/\//, '')}
        </AppText>
      </AppText>
      <Scanner onCode={pairScanned} />
      <TextField
        label="Pairing code"
        hint="Or type the 6 characters beside the QR code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        inputStyle={styles.code}
        onSubmit={form.submit}
        {...form.field('code')}
      />
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.black, fontSize: 24, letterSpacing: 6, textAlign: 'center' },
});
