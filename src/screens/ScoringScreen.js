import { PageFrame } from '../components/base/index.js';

export default function ScoringScreen() {
  return <PageFrame title="Scoring" />;
}
