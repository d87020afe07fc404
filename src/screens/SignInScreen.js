import { PageFrame } from '../components/base/index.js';

export default function SignInScreen() {
  return <PageFrame title="SignIn" />;
}
