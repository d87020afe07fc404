import { PageFrame } from '../components/base/index.js';

export default function PresentScreen() {
  return <PageFrame title="Present" />;
}
