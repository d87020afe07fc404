import { PageFrame } from '../components/base/index.js';

export default function EventScreen() {
  return <PageFrame title="Event" />;
}
