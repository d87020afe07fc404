import { PageFrame } from '../components/base/index.js';

export default function PairScreen() {
  return <PageFrame title="Pair" />;
}
