import type { Challenge } from '@atiya/core/schemas/challenge';
import { addImageUrls } from '@atiya/core/schemas/publishedImage';
import type { ReactElement } from 'react';

import { RowThumbnail } from '../images/RowThumbnail';

type Props = { challenge: Challenge };

export function ChallengeThumbnail({ challenge }: Props): ReactElement {
  return <RowThumbnail path={addImageUrls(challenge).thumbnailUrl} fallbackIcon="trophy-outline" />;
}
