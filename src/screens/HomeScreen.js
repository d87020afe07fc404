import { PageFrame } from '../components/base/index.js';

export default function HomeScreen() {
  return <PageFrame title="Home" />;
}
