import { StyleSheet } from 'react-native';
import { Button, Row } from '../base/index.js';

/** `onOpen` gets the name of the screen that was asked for. */
export function NightButtons({ onOpen, disabled }) {
  const shared = { fill: true, disabled, style: styles.half };
  return (
    <Row wrap gap={10}>
      <Button {...shared} icon="checkbox-marked-outline" title="Score" onPress={() => onOpen('Scoring')} />
      <Button {...shared} variant="accent" icon="remote" title="Remote" onPress={() => onOpen('Remote')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { minWidth: '45%' },
});
