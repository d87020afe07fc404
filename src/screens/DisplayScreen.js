import { PageFrame } from '../components/base/index.js';

export default function DisplayScreen() {
  return <PageFrame title="Display" />;
}
