import { PageFrame } from '../components/base/index.js';

export default function ShareScreen() {
  return <PageFrame title="Share" />;
}
