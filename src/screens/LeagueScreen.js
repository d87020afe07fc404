import { PageFrame } from '../components/base/index.js';

export default function LeagueScreen() {
  return <PageFrame title="League" />;
}
