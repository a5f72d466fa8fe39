import { CompareScreen } from './compare/CompareScreen';
import { BullDetailScreen } from './detail/BullDetailScreen';
import { PhotoViewerScreen } from './detail/PhotoViewerScreen';
import { VideoScreen } from './detail/VideoScreen';
import type { RouteTable } from '../navigation/types';

declare module '../navigation/types' {
  interface RouteParams {
    BullDetail: { bullId: string };
    Compare: undefined;
    /** `photoIndex` is an index into `getBullPhotos`. */
    PhotoViewer: { bullId: string; photoIndex: number };
    Video: { url: string; bullName: string; position: number };
  }
}

export const BULL_ROUTES: RouteTable = {
  BullDetail: { component: BullDetailScreen },
  Compare: { component: CompareScreen },
  PhotoViewer: { component: PhotoViewerScreen, hidesTabBar: true },
  Video: { component: VideoScreen, hidesTabBar: true },
};
