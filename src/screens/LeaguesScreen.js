import { PageFrame } from '../components/base/index.js';

export default function LeaguesScreen() {
  return <PageFrame title="Leagues" />;
}
