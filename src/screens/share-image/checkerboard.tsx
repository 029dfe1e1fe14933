import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const LIGHT_SQUARES = ['#FFFFFF', '#E4E4EA'];
const DARK_SQUARES = ['#2A2A33', '#3A3A45'];

interface CheckerboardProps {
  readonly squareSize: number;
  readonly isDark?: boolean;
}

/** Fills its parent with the usual sign for transparency. */
export function Checkerboard({ squareSize, isDark = false }: CheckerboardProps) {
  const patternId = `checkerboard${useId().replace(/\W/g, '')}`;
  const [backgroundColor, squareColor] = isDark ? DARK_SQUARES : LIGHT_SQUARES;
  const tileSize = 2 * squareSize;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={tileSize} height={tileSize} patternUnits="userSpaceOnUse">
            <Path
              d={`M0 0H${squareSize}V${tileSize}H${tileSize}V${squareSize}H0Z`}
              fill={squareColor}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
