import { AppText, Card, IconDisc, Row, Stack } from '../base/index.js';

/** A card under its own heading. */
export function SectionCard({ icon, color, title, caption, children }) {
  return (
    <Card>
      <Stack gap={14}>
        <Row gap={12}>
          <IconDisc name={icon} color={color} />
          <Stack fill gap={0}>
            <AppText role="heading" aria-level={2} variant="heading">
              {title}
            </AppText>
            <AppText variant="caption">{caption}</AppText>
          </Stack>
        </Row>
        {children}
      </Stack>
    </Card>
  );
}
