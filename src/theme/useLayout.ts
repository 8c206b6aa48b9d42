import { useWindowDimensions } from 'react-native';

interface Layout {
  isLandscape: boolean;
  isTablet: boolean;
  isLandscapePhone: boolean;
  /** Too small for full-size radar readouts and for icons beside text. */
  isCompact: boolean;
}

const MIN_TABLET_SIZE = 600;
const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 780;

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIZE;
  const isLandscape = width > height && width >= MIN_TABLET_SIZE;
  return {
    isLandscape,
    isTablet,
    isLandscapePhone: isLandscape && !isTablet,
    isCompact: !isTablet && (width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT),
  };
}
