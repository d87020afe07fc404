import { PageFrame } from '../components/base/index.js';

export default function SettingsScreen() {
  return <PageFrame title="Settings" />;
}
