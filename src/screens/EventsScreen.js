import { PageFrame } from '../components/base/index.js';

export default function EventsScreen() {
  return <PageFrame title="Events" />;
}
