import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../hooks/useRoom.js';
import { Rings } from '../base/index.js';

const LEAST = { width: 1280, height: 720 };
const MOST = { width: 1600, height: 1024 };

/**
 * Slides are laid out on a stage of at least 1280 × 720, which is then scaled to fill its parent. So a preview, a
 * tablet and a 4K television break their lines alike. A screen of another shape gives the stage more width or height.
 */
export function Stage({ children: draw }) {
  const [room, measured] = useRoom();
  const rings = useMemo(() => room && <Rings size={Math.min(room.width * 0.66, room.height * 1.2)} />, [room]);
  return (
    <View style={styles.parent} {...measured}>
      {rings}
      {room && (
        <View testID="slide" style={[styles.stage, stageIn(room)]}>
          {draw()}
        </View>
      )}
    </View>
  );
}

function stageIn(room) {
  const scale = Math.min(room.width / LEAST.width, room.height / LEAST.height);
  const width = Math.min(room.width / scale, MOST.width);
  const height = Math.min(room.height / scale, MOST.height);
  return { width, height, left: (room.width - width) / 2, top: (room.height - height) / 2, transform: [{ scale }] };
}

const styles = StyleSheet.create({
  parent: { flex: 1, overflow: 'hidden' },
  stage: { position: 'absolute', userSelect: 'none' },
});
