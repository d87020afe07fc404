import { memo, useState } from 'react';
import { useNightQuestionStats } from '../../hooks/useResults.js';
import { colors } from '../../theme.js';
import {
  AppText,
  Badge,
  Button,
  Card,
  CardHeading,
  Divider,
  ModalFrame,
  ProgressBar,
  QueryState,
  Row,
  Stack,
} from '../base/index.js';

const shareRight = ({ right, teams }) => right / teams;

function QuestionStat({ stat, badge }) {
  const outcome = `${stat.right} of ${stat.teams} right · ${Math.round(100 * shareRight(stat))}%`;
  return (
    <Stack gap={6}>
      <Divider />
      <Row wrap>
        {badge && <Badge {...badge} />}
        <AppText variant="label" numberOfLines={1}>
          {stat.roundTitle} · Q{stat.number}
        </AppText>
      </Row>
      <AppText variant="strong">
        {stat.prompt} <AppText color={colors.primary}>{stat.answer}</AppText>
      </AppText>
      <ProgressBar label="Teams that got it right" done={stat.right} total={stat.teams} />
      <AppText variant="caption">{outcome}</AppText>
    </Stack>
  );
}

function Extremes({ stats }) {
  const [showingAll, setShowingAll] = useState(false);
  const sorted = [...stats].sort((a, b) => shareRight(a) - shareRight(b));
  const [hardest, easiest] = [sorted[0], sorted.at(-1)];
  return (
    <>
      {shareRight(hardest) < shareRight(easiest) ? (
        <>
          <QuestionStat stat={hardest} badge={{ text: 'Hardest', tone: 'danger' }} />
          <QuestionStat stat={easiest} badge={{ text: 'Easiest', tone: 'good' }} />
        </>
      ) : (
        <AppText variant="caption">None was harder than another.</AppText>
      )}
      <Button variant="quiet" title="See every question" onPress={() => setShowingAll(true)} />
      {showingAll && (
        <ModalFrame sheet title="How the questions went" onClose={() => setShowingAll(false)}>
          {stats.map((stat) => (
            <QuestionStat key={stat.questionId} stat={stat} />
          ))}
        </ModalFrame>
      )}
    </>
  );
}

export const QuestionStatsCard = memo(function QuestionStatsCard({ eventId }) {
  const stats = useNightQuestionStats(eventId);
  return (
    <Card>
      <CardHeading title="How the questions went" />
      <QueryState plain quiet query={stats}>
        {({ items }) =>
          items.length > 0 ? (
            <Extremes stats={items} />
          ) : (
            <AppText variant="caption">
              Rounds entered as totals are left out. Mark a round answer by answer to see its hardest and easiest
              question.
            </AppText>
          )
        }
      </QueryState>
    </Card>
  );
});
