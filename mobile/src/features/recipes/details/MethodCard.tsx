import { splitSteps } from '@cairnwell/core/recipes';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardHeader, spaces, SurfaceCard, Typography } from '@/design';
import { recipesText } from '@/i18n/recipes';

const text = recipesText.details;

export function MethodCard({ steps }: { steps: string }): ReactElement {
  return (
    <SurfaceCard>
      <CardHeader title={text.method} icon={CookingPot} color="food" />
      {splitSteps(steps).map((step, index) => (
        <View key={index} accessible style={styles.step}>
          <Typography variant="label" color="food" isCentered style={styles.stepNumber}>
            {index + 1}
          </Typography>
          <Typography style={styles.stepText}>{step}</Typography>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spaces.md },
  stepNumber: { flexShrink: 0, minWidth: spaces.xxl },
  stepText: { flex: 1 },
});
