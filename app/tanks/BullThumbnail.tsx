import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Picture } from '@/components/Picture';
import { getThumbnailUrl } from '@/src/domain/catalog';
import { useBull } from '@/src/hooks/catalog';

interface BullThumbnailProps {
  bullId: string | null;
  isDimmed: boolean;
}

export function BullThumbnail({ bullId, isDimmed }: BullThumbnailProps): ReactElement {
  const bull = useBull(bullId);
  return (
    <Picture
      url={bull && getThumbnailUrl(bull)}
      style={[styles.thumbnail, isDimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 66 },
  dimmed: { opacity: 0.4 },
});
