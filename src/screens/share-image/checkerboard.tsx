import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const SQUARE_SIZE = 12;
const TILE_SIZE = 2 * SQUARE_SIZE;
const LIGHT_SQUARES = ['#FFFFFF', '#E4E4EA'];
const DARK_SQUARES = ['#2A2A33', '#3A3A45'];

/** Fills its parent with the usual sign for transparency. */
export function Checkerboard({ isDark }: { readonly isDark: boolean }) {
  const patternId = `checkerboard${useId().replace(/\W/g, '')}`;
  const [backgroundColor, squareColor] = isDark ? DARK_SQUARES : LIGHT_SQUARES;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={`M0 0H${SQUARE_SIZE}V${TILE_SIZE}H${TILE_SIZE}V${SQUARE_SIZE}H0Z`}
              fill={squareColor}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
