import { PageFrame } from '../components/base/index.js';

export default function RemoteScreen() {
  return <PageFrame title="Remote" />;
}
