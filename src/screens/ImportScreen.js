import { PageFrame } from '../components/base/index.js';

export default function ImportScreen() {
  return <PageFrame title="Import" />;
}
