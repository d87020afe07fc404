import { PageFrame } from '../components/base/index.js';

export default function QuestionsScreen() {
  return <PageFrame title="Questions" />;
}
