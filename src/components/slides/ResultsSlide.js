import { colors } from '../../theme.js';
import { Row, Stack } from '../base/index.js';
import { Fit } from './Fit.js';
import { QrCard } from './QrCard.js';
import { SlideFrame } from './SlideFrame.js';
import { SlideText } from './SlideText.js';

export const ResultsSlide = ({ slide }) => (
  <SlideFrame slide={slide} tag="Tallyho">
    <Row fill gap={56}>
      <Fit largest={96}>
        {(size) => (
          <Stack gap={size / 4}>
            <SlideText role="heading" size={size} weight="black">
              Thanks for playing
            </SlideText>
            <SlideText size={size * 0.42} color={colors.accent}>
              Scan for the full results
            </SlideText>
            <SlideText size={size * 0.27}>{slide.resultsUrl.replace(/^https?:\/\//, '')}</SlideText>
          </Stack>
        )}
      </Fit>
      <QrCard value={slide.resultsUrl} label="QR code for the results" size={480} />
    </Row>
  </SlideFrame>
);
