import { CODE } from '@tallyho/rules/accounts';
import { StyleSheet } from 'react-native';
import { fonts } from '../../theme.js';
import { TextField } from '../base/index.js';

export const codeSentMessage = (email) => `We sent a code to ${email}. It works for ${CODE.minutes} minutes.`;

export const CodeField = (props) => (
  <TextField
    label={`${CODE.digits}-digit code`}
    inputMode="numeric"
    autoComplete="one-time-code"
    inputStyle={styles.digits}
    {...props}
  />
);

const styles = StyleSheet.create({
  digits: { minHeight: 56, fontFamily: fonts.bold, fontSize: 24, letterSpacing: 6, textAlign: 'center' },
});
