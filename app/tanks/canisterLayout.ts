import type { ViewStyle } from 'react-native';

const RIM_RATIO = 0.03;
const GAP_RATIO = 0.015;
const MAX_DIAMETER_RATIO = 0.26;

/** Positions a canister in a round tank of `tankSize`, clockwise from canister 1 at the top. */
export function getCanisterFrame(
  canister: number,
  canisterCount: number,
  tankSize: number,
): ViewStyle {
  const innerDiameter = tankSize * (1 - 2 * RIM_RATIO);
  const sine = Math.sin(Math.PI / Math.max(canisterCount, 2));
  // The largest circles that fit side by side along the inside of the rim.
  const fittingDiameter = (innerDiameter * sine - tankSize * GAP_RATIO) / (1 + sine);
  const diameter = Math.min(fittingDiameter, tankSize * MAX_DIAMETER_RATIO);
  const ringRadius = (innerDiameter - diameter) / 2;
  const angle = (2 * Math.PI * (canister - 1)) / canisterCount;
  const centeredOffset = (tankSize - diameter) / 2;
  return {
    position: 'absolute',
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    left: centeredOffset + ringRadius * Math.sin(angle),
    top: centeredOffset - ringRadius * Math.cos(angle),
  };
}
