import { ENTITY_NAMES, entityRegistry } from '@cairnwell/core/entities';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPartitionKeys, useStoreState } from '@/data';
import { CairnMark, SurfaceCard, Typography } from '@/design';
import { homeText } from '@/i18n/home';

const LOG_ENTITIES = ENTITY_NAMES.filter(
  (entity) => entityRegistry[entity].getTimestamp && entity !== 'goalChange',
);

/** After the first entry it keeps its height until Home loses focus, so that no card moves. */
export function FirstLogPrompt(): ReactElement | null {
  const hasEntries = useStoreState((state) =>
    LOG_ENTITIES.some((entity) => listPartitionKeys(state, entity).length > 0),
  );
  const [promptHeight, setPromptHeight] = useState(0);
  useFocusEffect(
    useCallback(() => (hasEntries ? () => setPromptHeight(0) : undefined), [hasEntries]),
  );

  if (hasEntries && promptHeight === 0) return null;
  const { title, message } = hasEntries ? homeText.firstLogSaved : homeText.firstLog;
  return (
    <SurfaceCard
      onLayout={({ nativeEvent }) => {
        if (!hasEntries) setPromptHeight(nativeEvent.layout.height);
      }}
      style={[styles.card, hasEntries && { minHeight: promptHeight }]}
    >
      <CairnMark size={40} stoneCount={hasEntries ? 1 : 0} />
      <View style={styles.text}>
        <Typography variant="label" role="heading">
          {title}
        </Typography>
        <Typography variant="caption">{message}</Typography>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
