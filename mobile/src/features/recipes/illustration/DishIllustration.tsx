import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { RecipeSummary } from '@cairnwell/core/recipes';
import { applyOpacity, palettes, useAppTheme } from '@/design';
import { findIngredientStyle, PIECE_PATHS } from './ingredientStyles';

const BACKDROP_COLORS = ['food', 'accent', 'wellbeing', 'water', 'movement', 'weight'] as const;
const PLATE_WELL_COLOR = '#F3EEE4';
const PIECE_COUNT = 13;
/** Successive pieces turn by the golden angle, which spreads any number of them evenly. */
const GOLDEN_ANGLE_DEGREES = 137.5;
const SPIRAL_SPACING = 7.4;

interface DishIllustrationProps {
  recipe: Pick<RecipeSummary, 'id' | 'mainFoodRefs'>;
  size: number;
  /** Applies to the tinted backdrop. */
  style: StyleProp<ViewStyle>;
}

/** A bowl seen from above, drawn from the recipe's main ingredients. */
export function DishIllustration({ recipe, size, style }: DishIllustrationProps): ReactElement {
  const { colors } = useAppTheme();
  const { surface: plateColor, text: shadowColor } = palettes.light;
  const seed = Number.parseInt(recipe.id.slice(0, 6), 16);
  const backdropColor = colors[BACKDROP_COLORS[seed % BACKDROP_COLORS.length] ?? 'food'];
  const ingredientStyles = recipe.mainFoodRefs.flatMap(
    (foodRef) => findIngredientStyle(foodRef) ?? [],
  );
  const baseColor = ingredientStyles.find(({ shape }) => shape === 'base')?.color;
  const toppings = ingredientStyles.flatMap(({ shape, color }) =>
    shape === 'base' ? [] : { d: PIECE_PATHS[shape], fill: color },
  );
  const pieceCount = Math.min(PIECE_COUNT, toppings.length * 6);

  function getPieceTransform(index: number): string {
    const angle = (seed + index * GOLDEN_ANGLE_DEGREES) % 360;
    const distance = SPIRAL_SPACING * Math.sqrt(index + 0.5);
    return `translate(50 50) rotate(${angle}) translate(0 ${distance}) rotate(${((index * 37) % 70) - 35})`;
  }

  return (
    <View
      aria-hidden
      style={[styles.backdrop, { backgroundColor: applyOpacity(backdropColor, 0.14) }, style]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={51} cy={53} r={46} fill={shadowColor} opacity={0.12} />
        <Circle cx={50} cy={50} r={46} fill={plateColor} />
        <Circle
          cx={50}
          cy={50}
          r={38}
          fill={baseColor ?? PLATE_WELL_COLOR}
          stroke={shadowColor}
          strokeOpacity={0.07}
          strokeWidth={2}
        />
        {Array.from({ length: pieceCount }, (_, index) => (
          <Path
            key={index}
            {...toppings[index % toppings.length]}
            transform={getPieceTransform(index)}
            stroke={shadowColor}
            strokeOpacity={0.14}
            strokeWidth={0.6}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { alignItems: 'center', justifyContent: 'center' } });
