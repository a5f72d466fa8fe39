import { type ReactElement, useState } from 'react';

import type { TraitDef } from '@/contract/catalog';
import type { CatalogBull } from '@/src/domain/catalog';

import { BullActions } from './BullActions';
import { PhotoCarousel } from './PhotoCarousel';

/** The carousel over the round actions, which share the picture that it shows. */
export function BullHero(props: { bull: CatalogBull; traitDefs: TraitDef[] }): ReactElement {
  const { bull, traitDefs } = props;
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <>
      <PhotoCarousel bull={bull} pageIndex={pageIndex} onPageChange={setPageIndex} />
      <BullActions bull={bull} traitDefs={traitDefs} photoUrl={bull.photoUrls[pageIndex]} />
    </>
  );
}
