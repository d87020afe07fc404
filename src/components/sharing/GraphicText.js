import { colors, fonts } from '../../theme.js';
import { AppText } from '../base/index.js';
import { Fit } from '../slides/Fit.js';
import { px } from './graphicUnits.js';

/** Text in a graphic, which is the same size whatever the device's text size. */
export function GraphicText({ size, weight = 'bold', color = colors.white, style, ...props }) {
  const type = { fontFamily: fonts[weight], fontSize: px(size), lineHeight: px(size * 1.2) };
  return <AppText allowFontScaling={false} color={color} style={[type, style]} {...props} />;
}

// A browser's capture draws no ellipsis of its own.
function shortened(text, length) {
  const characters = [...text];
  return characters.length > length
    ? `${characters
        .slice(0, length - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

/** Shrinks to fit its box. Past `length` characters it is cut, where shrinking more would leave it unreadable. */
export function FittedText({ text, length = Infinity, size, height, align = 'left', ...type }) {
  const shown = shortened(text, length);
  return (
    <Fit largest={px(size)} height={height && px(height)} texts={[shown]}>
      {(fitted) => (
        <GraphicText size={fitted / px(1)} style={{ textAlign: align }} {...type}>
          {shown}
        </GraphicText>
      )}
    </Fit>
  );
}
