import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useServices.js';
import { radii } from '../../theme.js';
import { AppText, Card, Notice, SegmentedTabs } from '../base/index.js';
import { SignInForm } from './SignInForm.js';

const WAYS = [
  { value: 'code', label: 'E-mailed code' },
  { value: 'password', label: 'Password' },
];

export function SignInCard() {
  const lapsed = useSession((session) => session.lapsed);
  const [way, setWay] = useState('code');
  const [email, setEmail] = useState('');
  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="title">
        Welcome, quizmaster
      </AppText>
      <Notice
        tone="warning"
        text={lapsed && 'You were signed out. Any unsent marks are safe, and go when you sign in.'}
      />
      <SegmentedTabs tabs={WAYS} value={way} onChange={setWay} />
      <SignInForm key={way} byPassword={way === 'password'} email={email} onEmail={setEmail} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: 14, borderRadius: radii.tile },
});
