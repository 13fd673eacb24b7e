import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text, Touchable } from '@/components';
import { colors, radius } from '@/theme';
import {
  CELL,
  LINE_WIDTH,
  NODES,
  centreOf,
  extendPattern,
  lineBetween,
  nodeAt,
  type Point,
} from './patternGrid';

interface PatternCanvasProps {
  pattern: string;
  /** The nodes are numbered buttons, and nothing is drawn. */
  byTapping: boolean;
  disabled?: boolean;
  onChange: (pattern: string) => void;
  onLift: (pattern: string) => void;
}

export function PatternCanvas({
  pattern,
  byTapping,
  disabled,
  onChange,
  onLift,
}: PatternCanvasProps): ReactElement {
  const { t } = useTranslation();
  const drawn = useSharedValue('');
  const finger = useSharedValue<Point>({ x: 0, y: 0 });

  function follow({ x, y }: Point): void {
    'worklet';
    finger.set({ x, y });
    const node = nodeAt({ x, y });
    if (!node || drawn.get().includes(String(node))) return;
    drawn.set(extendPattern(drawn.get(), node));
    scheduleOnRN(onChange, drawn.get());
  }

  const stroke = Gesture.Pan()
    .enabled(!disabled && !byTapping)
    // At once, or the page would scroll instead.
    .minDistance(0)
    .onBegin(follow)
    .onUpdate(follow)
    .onFinalize((_, isCompleted) => {
      'worklet';
      if (isCompleted && drawn.get()) scheduleOnRN(onLift, drawn.get());
      else scheduleOnRN(onChange, '');
      drawn.set('');
    });

  const tail = useAnimatedStyle(() => {
    const last = Number(drawn.get().slice(-1));
    return lineBetween(last ? centreOf(last) : finger.get(), finger.get());
  });

  const path = [...pattern].map((node) => centreOf(Number(node)));
  const picture = {
    accessible: true,
    role: 'img',
    'aria-label': t('authMethods.pattern.canvas'),
  } as const;

  return (
    <GestureDetector gesture={stroke}>
      <View
        collapsable={false}
        testID="pattern-canvas"
        style={styles.canvas}
        {...(!byTapping && picture)}
      >
        {path.slice(1).map((to, index) => (
          <View key={index} style={[styles.line, lineBetween(path[index]!, to)]} />
        ))}
        <Animated.View style={[styles.line, tail]} />
        {NODES.map((node) => {
          const isTaken = pattern.includes(String(node));
          const look = [styles.node, isTaken && styles.taken];
          return (
            <View key={node} style={styles.cell}>
              {byTapping ? (
                <Touchable
                  disabled={disabled || isTaken}
                  onPress={() => onChange(extendPattern(pattern, node))}
                  style={look}
                >
                  <Text variant="title" color={isTaken ? 'deep' : 'text'}>
                    {node}
                  </Text>
                </Touchable>
              ) : (
                <View style={look}>
                  <View style={[styles.core, isTaken && styles.takenCore]} />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  canvas: {
    width: 3 * CELL,
    height: 3 * CELL,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
  },
  cell: { ...centred, width: CELL, height: CELL },
  node: {
    ...centred,
    width: 60,
    height: 60,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.well,
  },
  taken: { borderColor: colors.brand, backgroundColor: colors.tint },
  core: { width: 16, height: 16, borderRadius: radius.round, backgroundColor: colors.faint },
  takenCore: { backgroundColor: colors.deep },
  line: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: LINE_WIDTH,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
});
