import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Size } from '../../adapters/attachments/imageCodec';
import { calculateScanCrop } from '../../services/attachments/imageGeometry';
import { useColors } from '../../theme';

const CORNER_LENGTH = 28;

/** Dims the part of the viewfinder that a scan leaves out. */
export function ScanFrame({ viewfinder }: { viewfinder: Size }) {
  const colors = useColors();
  const { originX: left, originY: top, width, height } = calculateScanCrop(viewfinder);
  const right = left + width;
  const bottom = top + height;
  const corners = [
    `M${left} ${top + CORNER_LENGTH}V${top}h${CORNER_LENGTH}`,
    `M${right} ${top + CORNER_LENGTH}V${top}h${-CORNER_LENGTH}`,
    `M${left} ${bottom - CORNER_LENGTH}V${bottom}h${CORNER_LENGTH}`,
    `M${right} ${bottom - CORNER_LENGTH}V${bottom}h${-CORNER_LENGTH}`,
  ];
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg {...viewfinder} fill="none">
        <Path
          d={`M0 0H${viewfinder.width}V${viewfinder.height}H0Z M${left} ${top}H${right}V${bottom}H${left}Z`}
          fill={colors.backdrop}
          fillRule="evenodd"
        />
        <Rect x={left} y={top} width={width} height={height} stroke={colors.primary} />
        <Path
          d={corners.join(' ')}
          stroke={colors.primary}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
