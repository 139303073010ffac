import type { Night } from '@atiya/core/astronomy/night';
import type { SkyObject } from '@atiya/core/catalog/skyObject';
import type { ReactElement } from 'react';

import { MoonImage } from '@/features/sky/MoonImage';
import { SkyObjectImage } from '@/features/sky/SkyObjectImage';

type Props = { night: Night; object: SkyObject; time: Date; size: number };

/** Decorative. The Moon is drawn as it looks at `time`. */
export function ObjectPicture({ night, object, time, size }: Props): ReactElement {
  if (object.kind !== 'moon') return <SkyObjectImage objectId={object.id} size={size} />;
  return <MoonImage night={night} time={time} size={size} />;
}
